import { z } from 'zod';
import { WALLET_PIN_DIGIT_COUNT, isWeakWalletPin } from '../../contract/wallet-pin.js';
import { digitsField, rejectField, textField, timeField } from '../../shared/http/fields.js';
import { cursorField, pageOf } from '../../shared/http/paging.js';
import { otpCodeField } from '../otp/otp.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { NRC_DIGIT_COUNT } from './nrc.service.js';
import { walletErrors } from './wallet.errors.js';

export const MAX_NAME_LENGTH = 80;

export const walletPinField = () => digitsField(WALLET_PIN_DIGIT_COUNT);

export const nrcDigitsField = () => digitsField(NRC_DIGIT_COUNT);

function newWalletPinField() {
  return walletPinField().transform((pin, zodContext) =>
    isWeakWalletPin(pin) ? rejectField(zodContext, walletErrors.WALLET_PIN_WEAK()) : pin,
  );
}

export const openWalletBody = z.strictObject({
  name: textField({ maxLength: MAX_NAME_LENGTH }),
  nrcDigits: nrcDigitsField(),
  walletPin: newWalletPinField(),
});

export const pinChangeBody = z.strictObject({
  walletPin: walletPinField(),
  newWalletPin: newWalletPinField(),
});

export const pinResetBody = z.strictObject({
  code: otpCodeField(),
  nrcDigits: nrcDigitsField(),
  newWalletPin: newWalletPinField(),
});

export const unfreezeCodeBody = z.strictObject({ walletPin: walletPinField() });

export const unfreezeBody = unfreezeCodeBody.extend({ code: otpCodeField() });

export const nrcCorrectionBody = z.strictObject({ nrcDigits: nrcDigitsField() });

export const walletDto = z
  .object({
    id: z.string(),
    msisdn: z.string(),
    name: z.string(),
    balanceMMK: z.int(),
    status: z.enum(['active', 'locked', 'frozen', 'blocked']),
    lockedUntil: timeField().nullable(),
    isFrozen: z.boolean(),
    blockedUntil: timeField().nullable(),
    attemptsLeft: z.int(),
    remainingDailyLimitMMK: z.int(),
  })
  .meta({ id: 'Wallet' });

export const walletHolderDto = z.object({ msisdn: z.string(), name: z.string() });

export const walletHistoryQuery = z.strictObject({
  direction: z.enum(['credit', 'debit']).optional(),
  cursor: cursorField(),
});

const walletEntryDto = z
  .object({
    id: z.string(),
    changeMMK: z.int(),
    balanceAfterMMK: z.int(),
    createdAt: timeField(),
    transaction: transactionDto,
  })
  .meta({ id: 'WalletEntry' });

export const walletHistoryDto = pageOf(walletEntryDto);

export const walletConfigDto = z.object({
  dailyLimitMMK: z.int(),
  maxWrongPins: z.int(),
  nrcDigitCount: z.int(),
  maxNameLength: z.int(),
  debitBlockHours: z.int(),
});

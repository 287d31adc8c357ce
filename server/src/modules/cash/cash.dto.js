import { z } from 'zod';
import { digitsField, integerField } from '../../shared/http/fields.js';
import { msisdnField } from '../operators/operators.dto.js';
import { DAILY_LIMIT_MMK } from '../wallet/daily-limit.service.js';
import { nrcDigitsField, walletPinField } from '../wallet/wallet.dto.js';
import { CASH_OUT_CODE_DIGIT_COUNT } from './cash-outs.service.js';
import { MAX_DEPOSIT_MMK } from './deposits.service.js';

export const depositBody = z.strictObject({
  msisdn: msisdnField(),
  amountMMK: integerField({ min: 1, max: MAX_DEPOSIT_MMK }),
});

export const cashOutBody = z.strictObject({
  amountMMK: integerField({ min: 1, max: DAILY_LIMIT_MMK }),
  walletPin: walletPinField(),
});

export const redemptionBody = z.strictObject({
  msisdn: msisdnField(),
  code: digitsField(CASH_OUT_CODE_DIGIT_COUNT),
});

export const payoutBody = z.strictObject({ msisdn: msisdnField(), nrcDigits: nrcDigitsField() });

export const currentCashOutDto = z.object({
  cashOut: z
    .object({ id: z.string(), amountMMK: z.int(), code: z.string(), expiresInSeconds: z.int() })
    .optional(),
});

export const cashConfigDto = z.object({ maxDepositMMK: z.int(), cashOutValidityMinutes: z.int() });

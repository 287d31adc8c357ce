import { z } from 'zod';
import { normalizeDigits, toAsciiDigits } from '../../contract/digits.js';
import {
  integerField,
  numericTextField,
  rejectField,
  textField,
  timeField,
} from '../../shared/http/fields.js';
import { cursorField } from '../../shared/http/paging.js';
import { msisdnField } from '../operators/operators.dto.js';
import { otpCodeField, otpSentDto } from '../otp/otp.dto.js';
import { expectedPriceField, priceField } from '../transactions/prices.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { walletPinField } from '../wallet/wallet.dto.js';
import { SERVICE_DAYS_PER_PAYMENT, getAccountStatus, getNextDueDate } from './accounts.service.js';
import { broadbandErrors } from './broadband.errors.js';

const MAX_SPEED_MBPS = 100_000;

const statusField = () => z.enum(['active', 'suspended']);

/** An account number as typed, in upper case and without separators. */
function accountNoField() {
  return numericTextField().transform((text, zodContext) => {
    const accountNo = normalizeDigits(text).toUpperCase();
    if (/^[A-Z\d]{4,20}$/.test(accountNo)) return accountNo;
    return rejectField(zodContext, broadbandErrors.BROADBAND_ACCOUNT_NO_INVALID());
  });
}

export const accountNoInput = z.strictObject({ accountNo: accountNoField() });

export const linkBody = accountNoInput.extend({ code: otpCodeField() });

export const billPaymentBody = accountNoInput.extend({
  expectedPriceMMK: expectedPriceField(),
  walletPin: walletPinField(),
});

export const billPaymentsQuery = z.strictObject({ cursor: cursorField() });

export const accountImportRow = z.object({
  accountNo: accountNoField(),
  plan: textField({ maxLength: 60 }),
  planMy: textField({ maxLength: 60 }),
  speedMbps: integerField({ min: 1, max: MAX_SPEED_MBPS }),
  priceMMK: priceField(),
  contactMsisdn: msisdnField(),
  dueDate: numericTextField()
    .transform(toAsciiDigits)
    .pipe(z.iso.date('must be a date in the form YYYY-MM-DD').startsWith('2')),
  status: z.string().toLowerCase().pipe(statusField()).default('active'),
});

export const linkCodeDto = otpSentDto.extend({
  accountNo: z.string(),
  contactLastDigits: z.string(),
});

export const accountSummaryDto = z.object({
  plan: z.string(),
  planMy: z.string(),
  dueDate: z.iso.date(),
  status: statusField(),
});

export const accountDto = accountSummaryDto
  .extend({
    accountNo: z.string(),
    speedMbps: z.int(),
    priceMMK: z.int(),
    periodDays: z.int().describe('The days of service that one payment adds'),
    nextDueDate: z.iso.date().describe('The due date after one more payment'),
  })
  .meta({ id: 'BroadbandAccount' });

export const billTransactionDto = transactionDto.extend({
  broadband: accountSummaryDto.omit({ status: true }).extend({ accountNo: z.string() }),
});

export const billPaymentDto = z
  .object({
    id: z.string(),
    transactionId: z.string().optional().describe("Only on the caller's own payments"),
    amountMMK: z.int(),
    dueDate: z.iso.date(),
    isReversed: z.boolean(),
    createdAt: timeField(),
  })
  .meta({ id: 'BroadbandPayment' });

export function presentAccountSummary(account, now) {
  const { plan, planMy, dueDate } = account;
  return { plan, planMy, dueDate, status: getAccountStatus(account, now) };
}

export function presentAccount(account, now) {
  const { accountNo, speedMbps, priceMMK } = account;
  return {
    ...presentAccountSummary(account, now),
    accountNo,
    speedMbps,
    priceMMK,
    periodDays: SERVICE_DAYS_PER_PAYMENT,
    nextDueDate: getNextDueDate(account, now),
  };
}

export function presentBillPayment(payment, actor) {
  const { sequence, amountMMK, dueDate, isReversed, createdAt } = payment;
  const isOwn = payment.payerSubscriptionId === actor.subscriptionId;
  const transactionId = isOwn ? payment.transactionId : undefined;
  return { id: String(sequence), transactionId, amountMMK, dueDate, isReversed, createdAt };
}

import { z } from 'zod';
import { msisdnField } from '../operators/operators.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { voucherPinField } from '../vouchers/vouchers.dto.js';

export const topupBody = z.strictObject({
  msisdn: msisdnField().optional(),
  paymentSource: z.literal('voucher'),
  voucherPin: voucherPinField(),
});

export const topupDto = transactionDto.extend({ voucherLastDigits: z.string().optional() });

export const topupConfigDto = z.object({
  minMMK: z.int(),
  maxMMK: z.int(),
  voucherPinDigitCount: z.int(),
});

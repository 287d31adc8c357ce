import { z } from 'zod';
import { integerField } from '../../shared/http/fields.js';
import { msisdnField } from '../operators/operators.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { TOPUP_RANGE_MMK, voucherPinField } from '../vouchers/vouchers.dto.js';
import { walletPinField } from '../wallet/wallet.dto.js';

export const topupBody = z.discriminatedUnion('paymentSource', [
  z.strictObject({
    msisdn: msisdnField().optional(),
    paymentSource: z.literal('voucher'),
    voucherPin: voucherPinField(),
  }),
  z.strictObject({
    msisdn: msisdnField().optional(),
    paymentSource: z.literal('wallet'),
    amountMMK: integerField(TOPUP_RANGE_MMK),
    walletPin: walletPinField(),
  }),
]);

export const topupDto = transactionDto.extend({
  voucherLastDigits: z.string().optional(),
  walletBalanceMMK: z.int().optional(),
  loanRepayment: z.object({ amountMMK: z.int(), owedMMK: z.int() }).optional(),
  operator: z.string().optional(),
});

export const topupConfigDto = z.object({
  minMMK: z.int(),
  maxMMK: z.int(),
  voucherPinDigitCount: z.int(),
});

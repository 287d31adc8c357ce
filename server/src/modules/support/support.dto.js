import { z } from 'zod';
import { textField, timeField } from '../../shared/http/fields.js';
import { balanceDto } from '../balances/balances.dto.js';
import { subscriptionDto } from '../subscriptions/subscriptions.dto.js';
import { toReceipt, transactionDto } from '../transactions/transactions.dto.js';
import { walletDto } from '../wallet/wallet.dto.js';

/** Accepts a reference as it is read out: in any case, and with or without its hyphen. */
const refField = () =>
  textField({ maxLength: 32 }).transform((text) =>
    text
      .toUpperCase()
      .replace(/[\s\p{Pd}]/gu, '')
      .replace(/^.{5}/u, '$&-'),
  );

export const refQuery = z.strictObject({ ref: refField() });

export const reversalBody = z.strictObject({
  reason: textField({ maxLength: 500 }).meta({ description: 'Kept in the audit log' }),
});

export const transactionRecordDto = z
  .object({
    transaction: transactionDto,
    payerMsisdn: z.string().nullable(),
    entries: z.array(z.object({ account: z.string(), amountMMK: z.int(), createdAt: timeField() })),
    reversal: transactionDto.optional(),
  })
  .meta({ id: 'TransactionRecord' });

export const subscriberRecordDto = z
  .object({
    subscription: subscriptionDto.extend({ simSwappedAt: timeField().nullable() }),
    hasAppAccount: z.boolean(),
    balance: balanceDto,
    loanOwedMMK: z.int(),
    transactions: z.array(transactionDto),
    wallet: walletDto.optional(),
    walletTransactions: z.array(transactionDto),
  })
  .meta({ id: 'SubscriberRecord' });

/** Omits the fields that are private to the payer or the holder, and a transfer's note. */
export function toStaffReceipt(transaction) {
  const viewer = { isPayer: false, isHolder: false, isManager: true };
  const { note, ...receipt } = toReceipt(transaction, viewer);
  return receipt;
}

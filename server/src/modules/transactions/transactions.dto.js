import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';
import { cursorField } from '../../shared/http/paging.js';
import { msisdnQuery } from '../operators/operators.dto.js';

export const TRANSACTION_KINDS = [
  'topup',
  'pack',
  'loan',
  'loanRepay',
  'wallet',
  'game',
  'usage',
  'broadband',
  'simOrder',
  'reversal',
];

export const historyQuery = msisdnQuery.extend({
  kinds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(TRANSACTION_KINDS)))
    .optional()
    .meta({ description: `Comma-separated, from: ${TRANSACTION_KINDS.join(', ')}` }),
  cursor: cursorField(),
});

/** Each kind adds its receipt fields, which the route that creates it documents. */
export const transactionDto = z
  .looseObject({
    id: z.string(),
    kind: z.enum(TRANSACTION_KINDS),
    subtype: z.string().nullable(),
    status: z.enum(['pending', 'success', 'failed']),
    amountMMK: z.int(),
    msisdn: z.string().nullable(),
    paymentSource: z.string().nullable(),
    ref: z.string(),
    createdAt: timeField(),
    mainChangeMMK: z.int().optional(),
    mainBalanceMMK: z.int().optional(),
  })
  .meta({ id: 'Transaction' });

/**
 * Builds the receipt that one viewer may see.
 * @param {{isPayer: boolean, isHolder: boolean, isManager: boolean}} viewer A holder is a manager too.
 */
export function toReceipt(transaction, { isPayer, isHolder, isManager }) {
  const { id, kind, subtype, status, amountMMK, msisdn, paymentSource, ref, createdAt } =
    transaction;
  const { mainChangeMMK, mainBalanceMMK } = transaction;
  return {
    ...transaction.details,
    ...(isPayer && transaction.payerDetails),
    ...(isHolder && transaction.holderDetails),
    ...(isManager && { mainChangeMMK, mainBalanceMMK: mainBalanceMMK ?? undefined }),
    id,
    kind,
    subtype,
    status,
    amountMMK,
    msisdn,
    paymentSource,
    ref,
    createdAt,
  };
}

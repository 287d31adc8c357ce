import { and, eq } from 'drizzle-orm';
import {
  matchesBatchKey,
  prepareBatchRowQuery,
  prepareQuery,
  toParams,
} from '../../shared/db/queries.js';
import { transactions } from './transactions.schema.js';

export const selectTransaction = prepareBatchRowQuery('id', (db) =>
  db.select().from(transactions).where(matchesBatchKey(transactions.id)),
);

export const insertTransaction = prepareQuery((db) =>
  db.insert(transactions).values({
    ...toParams(
      'id',
      'ref',
      'kind',
      'subtype',
      'status',
      'amountMMK',
      'paymentSource',
      'createdAt',
    ),
    ...toParams('creatorId', 'requestHash', 'msisdn', 'subscriptionId'),
    ...toParams('mainChangeMMK', 'mainBalanceMMK', 'details', 'payerDetails', 'holderDetails'),
  }),
);

export function selectTransactionsByRef(db, ref) {
  return db.select().from(transactions).where(eq(transactions.ref, ref));
}

export async function updatePendingStatus(db, id, status) {
  const [row] = await db
    .update(transactions)
    .set({ status })
    .where(and(eq(transactions.id, id), eq(transactions.status, 'pending')))
    .returning();
  return row;
}

import { and, desc, eq, gte, lt, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  matchesBatchKey,
  param,
  prepareBatchRowQuery,
  prepareQuery,
  toParams,
} from '../../shared/db/queries.js';
import { insertRowSet } from '../../shared/db/row-sets.js';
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

export const insertTransactions = (db, rows) => insertRowSet(db, transactions, rows);

function buildPageQuery(db, condition) {
  return db
    .select()
    .from(transactions)
    .where(
      and(
        condition,
        lt(transactions.sequence, param('cursor')),
        sql`${transactions.kind} = any(${param('kinds')})`,
      ),
    )
    .orderBy(desc(transactions.sequence))
    .limit(param('limit'));
}

export const selectSubscriptionPage = prepareQuery((db) =>
  buildPageQuery(db, eq(transactions.subscriptionId, param('subscriptionId'))),
);

/** Selects what the subscription paid for other numbers. */
export const selectOtherNumberPage = prepareQuery((db) =>
  buildPageQuery(
    db,
    and(
      eq(transactions.creatorId, param('subscriptionId')),
      sql`${transactions.creatorId} is distinct from ${transactions.subscriptionId}`,
    ),
  ),
);

function buildRecentCondition(table, kind) {
  return and(
    eq(table.subscriptionId, param('subscriptionId')),
    eq(table.kind, kind),
    gte(table.createdAt, param('startTime')),
  );
}

export const selectMainChanges = prepareQuery((db) => {
  const reversals = alias(transactions, 'reversals');
  const reversedIds = db
    .select({ id: sql`(${reversals.details} ->> 'reversedTransactionId')::uuid` })
    .from(reversals)
    .where(buildRecentCondition(reversals, 'reversal'));
  return db
    .select({ createdAt: transactions.createdAt, mainChangeMMK: transactions.mainChangeMMK })
    .from(transactions)
    .where(
      and(
        buildRecentCondition(transactions, param('kind')),
        notInArray(transactions.id, reversedIds),
      ),
    );
});

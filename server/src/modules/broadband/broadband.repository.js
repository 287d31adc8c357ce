import { and, desc, eq, getTableColumns, lt, max } from 'drizzle-orm';
import {
  matchesBatchKey,
  param,
  prepareBatchRowQuery,
  prepareQuery,
  prepareRowQuery,
} from '../../shared/db/queries.js';
import { upsertRows } from '../../shared/db/upsert.js';
import { broadbandAccounts, broadbandLinks, broadbandPayments } from './broadband.schema.js';

const buildAccountQuery = (db) =>
  db
    .select()
    .from(broadbandAccounts)
    .where(eq(broadbandAccounts.accountNo, param('accountNo')));

export const selectAccount = prepareRowQuery(buildAccountQuery);

export const selectAccountForUpdate = prepareRowQuery((db) =>
  buildAccountQuery(db).for('no key update'),
);

export const selectAccountsForUpdate = prepareQuery((db) =>
  db
    .select()
    .from(broadbandAccounts)
    .where(matchesBatchKey(broadbandAccounts.accountNo))
    .orderBy(broadbandAccounts.accountNo)
    .for('no key update'),
);

export const selectLinkedAccount = prepareBatchRowQuery('subscriptionId', (db) =>
  db
    .select({
      ...getTableColumns(broadbandAccounts),
      subscriptionId: broadbandLinks.subscriptionId,
    })
    .from(broadbandLinks)
    .innerJoin(
      broadbandAccounts,
      and(
        eq(broadbandAccounts.accountNo, broadbandLinks.accountNo),
        eq(broadbandAccounts.contactMsisdn, broadbandLinks.verifiedMsisdn),
      ),
    )
    .where(matchesBatchKey(broadbandLinks.subscriptionId)),
);

export async function updateAccount(db, accountNo, values) {
  await db.update(broadbandAccounts).set(values).where(eq(broadbandAccounts.accountNo, accountNo));
}

export function upsertAccounts(db, rows) {
  return upsertRows(db, broadbandAccounts, broadbandAccounts.accountNo, rows);
}

export function upsertLink(db, link) {
  return upsertRows(db, broadbandLinks, broadbandLinks.subscriptionId, [link]);
}

export async function deleteLink(db, subscriptionId) {
  await db.delete(broadbandLinks).where(eq(broadbandLinks.subscriptionId, subscriptionId));
}

export async function insertPayment(db, values) {
  await db.insert(broadbandPayments).values(values);
}

export const selectPayments = prepareQuery((db) =>
  db
    .select()
    .from(broadbandPayments)
    .where(
      and(
        eq(broadbandPayments.accountNo, param('accountNo')),
        lt(broadbandPayments.sequence, param('cursor')),
      ),
    )
    .orderBy(desc(broadbandPayments.sequence))
    .limit(param('limit')),
);

/** Resolves to the latest due date that a payment set, for each of the accounts that has one. */
export const selectPaidDueDates = prepareQuery((db) =>
  db
    .select({ accountNo: broadbandPayments.accountNo, dueDate: max(broadbandPayments.dueDate) })
    .from(broadbandPayments)
    .where(
      and(matchesBatchKey(broadbandPayments.accountNo), eq(broadbandPayments.isReversed, false)),
    )
    .groupBy(broadbandPayments.accountNo),
);

export async function updatePaymentAsReversed(db, transactionId) {
  const [row] = await db
    .update(broadbandPayments)
    .set({ isReversed: true })
    .where(eq(broadbandPayments.transactionId, transactionId))
    .returning();
  return row;
}

import { and, desc, eq, lt, sql } from 'drizzle-orm';
import {
  matchesBatchKey,
  param,
  prepareBatchRowQuery,
  prepareQuery,
  prepareRowQuery,
  toParams,
} from '../../shared/db/queries.js';
import { ledgerAccounts, ledgerEntries } from './ledger.schema.js';

const balanceColumns = { id: ledgerAccounts.id, balanceMMK: ledgerAccounts.balanceMMK };
const nextBalance = sql`${ledgerAccounts.balanceMMK} + ${param('changeMMK')}`;

export async function insertAccount(db, values) {
  await db.insert(ledgerAccounts).values(values);
}

export const selectAccount = prepareBatchRowQuery('id', (db) =>
  db.select(balanceColumns).from(ledgerAccounts).where(matchesBatchKey(ledgerAccounts.id)),
);

export const selectAccountsForUpdate = prepareQuery((db) =>
  db
    .select(balanceColumns)
    .from(ledgerAccounts)
    .where(matchesBatchKey(ledgerAccounts.id))
    .orderBy(ledgerAccounts.id)
    .for('no key update'),
);

/** Resolves to undefined, and changes nothing, if the balance would become negative. */
export const changeBalance = prepareRowQuery((db) =>
  db
    .update(ledgerAccounts)
    .set({ balanceMMK: nextBalance })
    .where(and(eq(ledgerAccounts.id, param('id')), sql`${nextBalance} >= 0`))
    .returning(balanceColumns),
);

function buildEntryParams(side) {
  return {
    ...toParams('transactionId', 'createdAt'),
    accountId: param(`${side}AccountId`),
    systemAccount: param(`${side}SystemAccount`),
    amountMMK: param(`${side}AmountMMK`),
    balanceAfterMMK: param(`${side}BalanceMMK`),
  };
}

export const insertEntryPair = prepareQuery((db) =>
  db.insert(ledgerEntries).values([buildEntryParams('from'), buildEntryParams('to')]),
);

export const selectAccountEntries = prepareQuery((db) =>
  db
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.accountId, param('accountId')),
        lt(ledgerEntries.sequence, param('cursor')),
        sql`sign(${ledgerEntries.amountMMK}) <> ${param('excludedSign')}`,
      ),
    )
    .orderBy(desc(ledgerEntries.sequence))
    .limit(param('limit')),
);

export function selectTransactionEntries(db, transactionId) {
  return db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.transactionId, transactionId))
    .orderBy(ledgerEntries.sequence);
}

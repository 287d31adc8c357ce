import { eq, isNotNull, ne, sql } from 'drizzle-orm';
import { ledgerAccounts, ledgerEntries } from './ledger.schema.js';

// Each check is one statement, so it sees one snapshot while payments continue.

const sumEntries = () => sql`sum(${ledgerEntries.amountMMK})`.mapWith(Number);

export function selectMismatchedAccounts(db, limit) {
  const totals = db
    .select({ accountId: ledgerEntries.accountId, totalMMK: sumEntries().as('total_mmk') })
    .from(ledgerEntries)
    .where(isNotNull(ledgerEntries.accountId))
    .groupBy(ledgerEntries.accountId)
    .as('totals');
  const totalMMK = sql`coalesce(${totals.totalMMK}, 0)`.mapWith(Number);
  const { id, type, balanceMMK } = ledgerAccounts;
  return db
    .select({ id, type, balanceMMK, totalMMK })
    .from(ledgerAccounts)
    .leftJoin(totals, eq(totals.accountId, id))
    .where(ne(balanceMMK, totalMMK))
    .limit(limit);
}

export function selectUnbalancedTransactions(db, limit) {
  return db
    .select({ id: ledgerEntries.transactionId, totalMMK: sumEntries() })
    .from(ledgerEntries)
    .groupBy(ledgerEntries.transactionId)
    .having(ne(sumEntries(), 0))
    .limit(limit);
}

/** Totals the entries per system account and per type of customer account. */
export function selectTrialBalance(db) {
  const name = sql`coalesce(${ledgerEntries.systemAccount}, ${ledgerAccounts.type})`;
  return db
    .select({ name, totalMMK: sumEntries() })
    .from(ledgerEntries)
    .leftJoin(ledgerAccounts, eq(ledgerAccounts.id, ledgerEntries.accountId))
    .groupBy(name)
    .orderBy(name);
}

import { sql } from 'drizzle-orm';
import { insertRowSet, toRowSet } from '../../shared/db/row-sets.js';
import { ledgerAccounts, ledgerEntries } from './ledger.schema.js';

/** Sets the `balanceMMK` of each of `accounts`, which the caller has locked. */
export async function updateBalances(db, accounts) {
  const { source } = toRowSet(ledgerAccounts, accounts, 'changed');
  await db.execute(sql`
    update ${ledgerAccounts} set balance_mmk = changed.balance_mmk
    from ${source} where ${ledgerAccounts.id} = changed.id`);
}

export const insertEntries = (db, entries) => insertRowSet(db, ledgerEntries, entries);

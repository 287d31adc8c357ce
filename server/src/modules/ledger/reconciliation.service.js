import { ledgerErrors } from './ledger.errors.js';
import * as repository from './reconciliation.repository.js';

const MAX_DIFFERENCES_PER_CHECK = 100;

/** Describes each balance that differs from its entries, and each transaction that is unbalanced. */
async function listDifferences(context) {
  const accounts = await repository.selectMismatchedAccounts(context.db, MAX_DIFFERENCES_PER_CHECK);
  const transactions = await repository.selectUnbalancedTransactions(
    context.db,
    MAX_DIFFERENCES_PER_CHECK,
  );
  return [
    ...accounts.map(
      ({ id, type, balanceMMK, totalMMK }) =>
        `The ${type} account ${id} has balance_mmk ${balanceMMK}, but its entries sum to ${totalMMK}`,
    ),
    ...transactions.map(
      ({ id, totalMMK }) => `The entries of transaction ${id} sum to ${totalMMK}, not to 0`,
    ),
  ];
}

/** Resolves to the trial balance, `[{name, totalMMK}]`, or throws LEDGER_MISMATCH. */
export async function reconcileLedger(context) {
  const differences = await listDifferences(context);
  if (differences.length > 0) throw ledgerErrors.LEDGER_MISMATCH({ differences });
  return repository.selectTrialBalance(context.db);
}

/** Reports differences by log and metric. It does not throw, since a retry would find the same. */
export async function reportLedgerDifferences(context) {
  const differences = await listDifferences(context);
  context.metrics.ledgerDifferences.inc(differences.length);
  if (differences.length > 0) context.logger.error({ differences }, 'Ledger reconciliation failed');
  else context.logger.info('Ledger reconciliation passed');
}

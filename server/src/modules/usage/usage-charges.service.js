import { randomUUID } from 'node:crypto';
import { emitEvent } from '../../shared/modules.js';
import { postBulkDebits } from '../ledger/bulk-debits.service.js';
import { recordTransactions } from '../transactions/transactions.service.js';
import { RATES_MMK } from './rating.js';

const USAGE_SALES = { systemAccount: 'usageSales' };

function buildDraft({ subscriptionId, msisdn, occurredAt, charged, chargedMMK, mainBalanceMMK }) {
  return {
    id: randomUUID(),
    kind: 'usage',
    amountMMK: chargedMMK,
    paymentSource: 'main',
    msisdn,
    subscriptionId,
    mainChangeMMK: -chargedMMK,
    mainBalanceMMK,
    details: { usage: charged, ratesMMK: RATES_MMK, occurredAt },
  };
}

function sumBySubscription(drafts) {
  const amountById = new Map();
  for (const { subscriptionId, amountMMK } of drafts) {
    amountById.set(subscriptionId, (amountById.get(subscriptionId) ?? 0) + amountMMK);
  }
  return [...amountById].map(([subscriptionId, amountMMK]) => ({ subscriptionId, amountMMK }));
}

/** Debits the main balances, with one history row for each rated record that has a charge. */
export async function postUsageCharges(context, ratedRecords) {
  const drafts = ratedRecords.filter((record) => record.chargedMMK > 0).map(buildDraft);
  if (drafts.length === 0) return;

  const debits = drafts.map(({ id, subscriptionId, amountMMK }) => ({
    transactionId: id,
    accountId: subscriptionId,
    amountMMK,
  }));
  await recordTransactions(context, drafts);
  await postBulkDebits(context, { to: USAGE_SALES, debits });
  await emitEvent(context, 'usage.charged', { charges: sumBySubscription(drafts) });
}

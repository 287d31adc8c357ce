import { PAGE_SIZE, buildPage } from '../../shared/http/paging.js';
import { listAccountEntries } from '../ledger/ledger.service.js';
import { toReceipt } from '../transactions/transactions.dto.js';
import { findTransaction } from '../transactions/transactions.service.js';
import { getWallet } from './wallet.service.js';

function presentEntry({ subscriptionId }, { transaction, ...entry }) {
  const isHolder = transaction.subscriptionId === subscriptionId;
  const viewer = {
    isPayer: transaction.creatorId === subscriptionId,
    isHolder,
    isManager: isHolder,
  };
  return {
    id: String(entry.sequence),
    changeMMK: entry.amountMMK,
    balanceAfterMMK: entry.balanceAfterMMK,
    createdAt: entry.createdAt,
    transaction: toReceipt(transaction, viewer),
  };
}

/** Lists one page of the wallet's ledger entries, newest first, each with its receipt. */
export async function listWalletHistory(context, subscriptionId, { direction, cursor }) {
  const wallet = await getWallet(context, subscriptionId);
  const entries = await listAccountEntries(context, {
    accountId: wallet.id,
    direction,
    cursor,
    limit: PAGE_SIZE + 1,
  });
  const rows = await Promise.all(
    entries
      .filter(({ sequence }) => sequence > wallet.erasedSequence)
      .map(async (entry) => ({
        ...entry,
        transaction: await findTransaction(context, entry.transactionId),
      })),
  );
  return buildPage(rows, (row) => presentEntry(wallet, row));
}

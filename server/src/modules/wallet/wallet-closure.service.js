import { listAccountEntries, lockAccounts } from '../ledger/ledger.service.js';
import { walletErrors } from './wallet.errors.js';
import * as repository from './wallet.repository.js';
import { findWallet } from './wallet.service.js';

/** The wallet stops receiving and keeps its balance and NRC hash for a payout. */
export function terminateWallet(context, subscriptionId) {
  return repository.updateWallet(context.db, subscriptionId, { terminatedAt: context.clock.now() });
}

/** Erases the personal data of an empty wallet, or refuses. Call it inside a transaction. */
export async function closeWallet(context, subscriptionId) {
  const wallet = await findWallet(context, subscriptionId);
  if (!wallet) return;

  const balanceMMK = (await lockAccounts(context, [wallet.id])).get(wallet.id);
  if (balanceMMK > 0) throw walletErrors.WALLET_NOT_EMPTY({ balanceMMK });

  const [lastEntry] = await listAccountEntries(context, {
    accountId: wallet.id,
    cursor: Number.MAX_SAFE_INTEGER,
    limit: 1,
  });
  await repository.updateWallet(context.db, subscriptionId, {
    name: null,
    nrcHash: null,
    pinHash: null,
    frozenAt: null,
    erasedSequence: lastEntry?.sequence,
  });
}

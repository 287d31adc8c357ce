import { getSecondsUntil } from '../../contract/myanmar-time.js';
import { postTransfer } from '../ledger/ledger.service.js';
import { verifyWalletPin } from './wallet-pin.service.js';
import { walletErrors } from './wallet.errors.js';
import * as repository from './wallet.repository.js';
import { getBlockedUntil, getWallet } from './wallet.service.js';

export const toWalletParty = (wallet) => ({ accountId: wallet.id });

export function assertDebitsAllowed(context, wallet) {
  if (wallet.frozenAt) throw walletErrors.WALLET_FROZEN();

  const blockedUntil = getBlockedUntil(context, wallet);
  if (!blockedUntil) return;
  const retryAfter = getSecondsUntil(blockedUntil, context.clock.now());
  throw walletErrors.WALLET_BLOCKED({ blockedUntil, retryAfter });
}

/** The `authorize` step of a wallet payment. Resolves to the actor's wallet. */
export async function authorizeWalletDebit(context, actor, walletPin) {
  const wallet = await getWallet(context, actor.subscriptionId);
  assertDebitsAllowed(context, wallet);

  // The holder may have frozen the wallet while the PIN waited for its comparison.
  const verifiedWallet = await verifyWalletPin(context, wallet, walletPin);
  assertDebitsAllowed(context, verifiedWallet);
  return verifiedWallet;
}

/** Pays the ledger party `to` from an authorized wallet. Resolves as postTransfer does. */
export function debitWallet(context, wallet, { transactionId, to, amountMMK }) {
  return postTransfer(context, { transactionId, from: toWalletParty(wallet), to, amountMMK });
}

/** Returns money to the wallet that paid it, whatever its state. Resolves as postTransfer does. */
export async function refundWallet(context, { transactionId, subscriptionId, from, amountMMK }) {
  const wallet = await repository.selectWallet(context.db, subscriptionId);
  return postTransfer(context, { transactionId, from, to: toWalletParty(wallet), amountMMK });
}

/** Credits the wallet of an active holder. Resolves as postTransfer does. */
export async function creditWallet(context, wallet, { transactionId, from, amountMMK }) {
  const to = toWalletParty(wallet);
  const balances = await postTransfer(context, { transactionId, from, to, amountMMK });

  // Closing a wallet takes the account's lock, which this transaction now holds.
  const { pinHash, terminatedAt } = await repository.selectWallet(
    context.db,
    wallet.subscriptionId,
  );
  if (!pinHash || terminatedAt) {
    throw walletErrors.RECIPIENT_WALLET_NOT_FOUND({ msisdn: wallet.msisdn });
  }
  return balances;
}

import { randomUUID } from 'node:crypto';
import { HOUR_MS, addMilliseconds } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import {
  getAccountBalance,
  listTransactionEntries,
  openAccount,
} from '../ledger/ledger.service.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import { getRemainingDailyLimit } from './daily-limit.service.js';
import { hashNrcDigits } from './nrc.service.js';
import { getPinStatus, hashWalletPin } from './wallet-pin.service.js';
import { walletErrors } from './wallet.errors.js';
import * as repository from './wallet.repository.js';

export const DEBIT_BLOCK_HOURS = 24;

/** Returns the end of the debit block that a PIN reset or a SIM swap at `startTime` causes. */
export function getBlockEnd(startTime) {
  return addMilliseconds(startTime, DEBIT_BLOCK_HOURS * HOUR_MS);
}

/** Resolves to the subscription's wallet, or to undefined if it has none or closed it. */
export async function findWallet(context, subscriptionId) {
  const wallet = await repository.selectWallet(context.db, subscriptionId);
  return wallet?.pinHash ? wallet : undefined;
}

export async function getWallet(context, subscriptionId) {
  const wallet = await findWallet(context, subscriptionId);
  if (!wallet) throw walletErrors.WALLET_NOT_FOUND();
  return wallet;
}

/** Resolves to the wallet of the number's current holder, which is the one that receives. */
export async function getWalletByMsisdn(context, msisdn) {
  const wallets = await repository.selectOpenWalletsByMsisdn(context.db, msisdn);
  const wallet = wallets.find(({ terminatedAt }) => !terminatedAt);
  if (!wallet) throw walletErrors.RECIPIENT_WALLET_NOT_FOUND({ msisdn });
  return wallet;
}

export async function listTerminatedWallets(context, msisdn) {
  const wallets = await repository.selectOpenWalletsByMsisdn(context.db, msisdn);
  return wallets.filter(({ terminatedAt }) => terminatedAt);
}

/** True if the transaction is in the history of the subscription's wallet, as a debit or a credit. */
export async function isInWalletHistory(context, subscriptionId, transactionId) {
  const wallet = await findWallet(context, subscriptionId);
  if (!wallet) return false;
  const entries = await listTransactionEntries(context, transactionId);
  return entries.some(
    ({ accountId, sequence }) => accountId === wallet.id && sequence > wallet.erasedSequence,
  );
}

export async function openWallet(context, actor, { name, nrcDigits, walletPin }) {
  const { subscriptionId, msisdn } = actor;
  const { simSwappedAt } = await getSubscription(context, subscriptionId);
  const values = {
    id: randomUUID(),
    subscriptionId,
    msisdn,
    name,
    nrcHash: hashNrcDigits(context, subscriptionId, nrcDigits),
    pinHash: await hashWalletPin(context, walletPin),
    blockedUntil: simSwappedAt && getBlockEnd(simSwappedAt),
    createdAt: context.clock.now(),
  };
  return runTransaction(context, async (context) => {
    const wallet = await repository.upsertWallet(context.db, values);
    if (!wallet) throw walletErrors.WALLET_ALREADY_OPEN();

    const isReopened = wallet.id !== values.id;
    if (!isReopened) await openAccount(context, { id: wallet.id, type: 'wallet' });
    return wallet;
  });
}

/** Returns the end of the wallet's debit block, or null if none is in force. */
export function getBlockedUntil(context, wallet) {
  return wallet.blockedUntil > context.clock.now() ? wallet.blockedUntil : null;
}

function getStatus({ lockedUntil, isFrozen, blockedUntil }) {
  if (lockedUntil) return 'locked';
  if (isFrozen) return 'frozen';
  return blockedUntil ? 'blocked' : 'active';
}

export async function getWalletSummary(context, subscriptionId) {
  const wallet = await getWallet(context, subscriptionId);
  const [balanceMMK, { attemptsLeft, lockedUntil }, remainingDailyLimitMMK] = await Promise.all([
    getAccountBalance(context, wallet.id),
    getPinStatus(context, wallet),
    getRemainingDailyLimit(context, wallet.subscriptionId),
  ]);
  const restrictions = {
    lockedUntil,
    isFrozen: wallet.frozenAt !== null,
    blockedUntil: getBlockedUntil(context, wallet),
  };
  return {
    id: wallet.id,
    msisdn: wallet.msisdn,
    name: wallet.name,
    balanceMMK,
    status: getStatus(restrictions),
    ...restrictions,
    attemptsLeft,
    remainingDailyLimitMMK,
  };
}

import { getStartOfNextDay, toMyanmarDate } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { buildPage } from '../../shared/http/paging.js';
import { coinErrors } from './coins.errors.js';
import * as repository from './coins.repository.js';

const FIRST_GRANT_COINS = 100;
const DAILY_GRANT_COINS = 20;
const GRANT_LIMIT_COINS = 200;

const EMPTY_ACCOUNT = { balance: 0, grantedCoins: 0, lastGrantDate: null };

function describeGrant({ grantedCoins, lastGrantDate }, now) {
  const offeredCoins = grantedCoins === 0 ? FIRST_GRANT_COINS : DAILY_GRANT_COINS;
  const nextCoins = Math.min(offeredCoins, GRANT_LIMIT_COINS - grantedCoins);
  const isWaiting = nextCoins > 0 && lastGrantDate === toMyanmarDate(now);
  return {
    grantedCoins,
    limitCoins: GRANT_LIMIT_COINS,
    nextCoins,
    canClaim: nextCoins > 0 && !isWaiting,
    nextClaimAt: isWaiting ? getStartOfNextDay(now) : null,
  };
}

export async function getCoinStatus(context, subscriptionId) {
  const account = (await repository.selectAccount(context.db, subscriptionId)) ?? EMPTY_ACCOUNT;
  return { balance: account.balance, grant: describeGrant(account, context.clock.now()) };
}

/** Calls `operation(context, account)` in a transaction that holds the coin account's lock. */
export function runWithCoinAccount(context, subscriptionId, operation) {
  return runTransaction(context, async (context) =>
    operation(context, await repository.lockAccount(context.db, subscriptionId)),
  );
}

/** Applies `delta` to an `account` from runWithCoinAccount, at most once per lock. */
export async function postCoinEntry(context, account, { delta, reason, gameId }) {
  const { subscriptionId } = account;
  const balance = account.balance + delta;
  if (balance < 0) throw coinErrors.INSUFFICIENT_COINS({ requiredCoins: -delta });

  const createdAt = context.clock.now();
  await repository.updateAccount(context.db, subscriptionId, { balance });
  await repository.insertEntry(context.db, { subscriptionId, delta, reason, gameId, createdAt });
}

export function claimCoinGrant(context, subscriptionId) {
  return runWithCoinAccount(context, subscriptionId, async (context, account) => {
    const now = context.clock.now();
    const { nextCoins, canClaim, nextClaimAt } = describeGrant(account, now);
    if (nextCoins === 0) throw coinErrors.COIN_GRANT_LIMIT({ limit: GRANT_LIMIT_COINS });
    if (!canClaim) throw coinErrors.COIN_GRANT_CLAIMED({ nextClaimAt });

    await postCoinEntry(context, account, { delta: nextCoins, reason: 'grant' });
    await repository.updateAccount(context.db, subscriptionId, {
      grantedCoins: account.grantedCoins + nextCoins,
      lastGrantDate: toMyanmarDate(now),
    });
    return getCoinStatus(context, subscriptionId);
  });
}

export async function listCoinEntries(context, subscriptionId, cursor) {
  const rows = await repository.selectEntryPage(context.db, subscriptionId, cursor);
  return buildPage(rows, ({ sequence, delta, reason, gameId, createdAt }) => ({
    id: String(sequence),
    delta,
    reason,
    gameId,
    createdAt,
  }));
}

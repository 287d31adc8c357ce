import assert from 'node:assert';
import { addMilliseconds, getSecondsUntil } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import * as repository from './limits.repository.js';

/**
 * @typedef {object} AttemptPolicy
 * @property {string} key Identifies the counter.
 * @property {number} maxAttempts The failure with this number starts the lock.
 * @property {number} lockMs
 * @property {boolean} [resetsOnSuccess] Without it, failures expire `lockMs` after the last one.
 * @property {(details: {attemptsLeft: number}) => Error} createIncorrectError
 * @property {(details: {retryAfter: number, lockedUntil: Date}) => Error} createLockedError
 */

function describeCounter(counter, policy, now) {
  const hasExpired = !counter || (counter.expiresAt && counter.expiresAt <= now);
  const failureCount = hasExpired ? 0 : counter.failureCount;
  const attemptsLeft = policy.maxAttempts - failureCount;
  return { failureCount, attemptsLeft, lockedUntil: attemptsLeft <= 0 ? counter.expiresAt : null };
}

function createRefusal({ attemptsLeft, lockedUntil }, policy, now) {
  if (!lockedUntil) return policy.createIncorrectError({ attemptsLeft });
  return policy.createLockedError({ retryAfter: getSecondsUntil(lockedUntil, now), lockedUntil });
}

async function recordFailure(context, policy, failureCount, now) {
  const hasExpiry = failureCount >= policy.maxAttempts || !policy.resetsOnSuccess;
  const counter = {
    failureCount,
    expiresAt: hasExpiry ? addMilliseconds(now, policy.lockMs) : null,
  };
  await repository.updateAttemptCounter(context.db, policy.key, counter);
  return describeCounter(counter, policy, now);
}

/** Resolves to `{attemptsLeft, lockedUntil}`; `lockedUntil` is null unless the lock is in force. */
export async function getAttemptStatus(context, policy) {
  const counter = await repository.selectAttemptCounter(context.db, policy.key);
  return describeCounter(counter, policy, context.clock.now());
}

export async function assertNotLocked(context, policy) {
  const status = await getAttemptStatus(context, policy);
  if (status.lockedUntil) throw createRefusal(status, policy, context.clock.now());
}

/** Clears the failure count and any lock of the counter `key`. */
export function resetAttempts(context, key) {
  const counter = { failureCount: 0, expiresAt: context.clock.now() };
  return repository.updateAttemptCounter(context.db, key, counter);
}

/**
 * Calls `verify(context)` under the counter's row lock and returns its truthy result. A falsy result
 * is a failure, which is committed before the policy's error is thrown.
 * @param {AttemptPolicy} policy
 */
export async function verifyAttempt(context, policy, verify) {
  assert(
    !context.isInTransaction,
    'verifyAttempt needs its own transaction to keep the failure count',
  );

  const { result, refusal } = await runTransaction(context, async (context) => {
    const counter = await repository.lockAttemptCounter(context.db, { key: policy.key });
    const now = context.clock.now();
    const status = describeCounter(counter, policy, now);
    if (status.lockedUntil) return { refusal: createRefusal(status, policy, now) };

    const result = await verify(context);
    if (!result) {
      const nextStatus = await recordFailure(context, policy, status.failureCount + 1, now);
      return { refusal: createRefusal(nextStatus, policy, now) };
    }
    if (policy.resetsOnSuccess && counter.failureCount > 0)
      await resetAttempts(context, policy.key);
    return { result };
  });
  if (refusal) throw refusal;
  return result;
}

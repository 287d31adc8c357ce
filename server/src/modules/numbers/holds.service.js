import { HOUR_MS, addMilliseconds } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { lockUser } from '../users/users.service.js';
import { numberErrors } from './numbers.errors.js';
import * as repository from './numbers.repository.js';

export const HOLD_LIMITS = { maxHoldCount: 2, holdHours: 24 };

export function listHolds(context, subscriptionId) {
  return repository.selectHolds(context.db, { subscriptionId, now: context.clock.now() });
}

/** Holding a number again returns the existing hold and does not extend it. */
export function holdNumber(context, { userId, subscriptionId }, msisdn) {
  const { maxHoldCount, holdHours } = HOLD_LIMITS;
  return runTransaction(context, async (context) => {
    await lockUser(context, userId);
    const holds = await listHolds(context, subscriptionId);
    const existingHold = holds.find((hold) => hold.msisdn === msisdn);
    if (existingHold) return existingHold;
    if (holds.length >= maxHoldCount) throw numberErrors.NUMBER_HOLD_LIMIT({ maxHoldCount });

    const now = context.clock.now();
    const expiresAt = addMilliseconds(now, holdHours * HOUR_MS);
    const hold = await repository.updateFreeNumberAsHeld(
      context.db,
      { subscriptionId, msisdn, expiresAt },
      now,
    );
    if (!hold) throw numberErrors.NUMBER_UNAVAILABLE();
    return hold;
  });
}

export async function releaseHold(context, { subscriptionId, msisdn }) {
  const now = context.clock.now();
  if (!(await repository.updateHeldNumberAsFree(context.db, { subscriptionId, msisdn }, now))) {
    throw numberErrors.NUMBER_NOT_HELD();
  }
}

export function releaseAllHolds(context, subscriptionId) {
  return repository.clearHolds(context.db, subscriptionId);
}

/** Replaces a hold with an assignment to an order, which does not expire. */
export function assignHeldNumber(context, { subscriptionId, msisdn, orderId }) {
  return runTransaction(context, async (context) => {
    await releaseHold(context, { subscriptionId, msisdn });
    await repository.updateOrderId(context.db, msisdn, orderId);
  });
}

export function releaseOrderedNumber(context, msisdn) {
  return repository.updateOrderId(context.db, msisdn, null);
}

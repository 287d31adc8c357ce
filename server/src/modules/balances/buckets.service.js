import { addDays } from '../../contract/myanmar-time.js';
import * as repository from './balances.repository.js';

/**
 * Adds a pack or prize with its own expiry, and resolves to `{expiresAt}`.
 * @param {{name: string, nameMy: string, validityDays: number, dataMB?: number, voiceMin?: number, sms?: number}} contents
 */
export async function grantBucket(context, { subscriptionId, transactionId = null }, contents) {
  const { name, nameMy, validityDays, dataMB = 0, voiceMin = 0, sms = 0 } = contents;
  const startsAt = context.clock.now();
  const expiresAt = addDays(startsAt, validityDays);
  await repository.insertBucket(context.db, {
    subscriptionId,
    transactionId,
    name,
    nameMy,
    dataMB,
    voiceMin,
    sms,
    startsAt,
    expiresAt,
  });
  return { expiresAt };
}

/** Lists the unexpired buckets, earliest expiry first. */
export function listActiveBuckets(context, subscriptionId) {
  return repository.selectActiveBuckets(context.db, subscriptionId, context.clock.now());
}

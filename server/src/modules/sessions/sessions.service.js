import { addDays } from '../../contract/myanmar-time.js';
import { generateToken, hashToken } from '../../shared/secrets.js';
import * as repository from './sessions.repository.js';

const SESSION_VALIDITY_DAYS = 90;

/** Returns the bearer token of the new session; only its hash is stored. */
export async function createSession(context, { userId, subscription }) {
  const token = generateToken();
  const createdAt = context.clock.now();
  await repository.insertSession(context.db, {
    tokenHash: hashToken(token),
    userId,
    subscriptionId: subscription.id,
    msisdn: subscription.msisdn,
    createdAt,
    expiresAt: addDays(createdAt, SESSION_VALIDITY_DAYS),
  });
  return token;
}

/** Resolves a bearer token to `{sessionId, userId, subscriptionId, msisdn}`, or undefined. */
export function findSubscriberActor(context, token) {
  return repository.selectSessionActor(context.db, hashToken(token), context.clock.now());
}

export function revokeSession(context, sessionId) {
  return repository.deleteSession(context.db, sessionId);
}

export function revokeAllSessions(context, { subscription }) {
  return repository.deleteSessionsBySubscription(context.db, subscription.id);
}

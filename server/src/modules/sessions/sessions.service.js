import { buildScreenLink } from '../../contract/links.js';
import { HOUR_MS, addDays } from '../../contract/myanmar-time.js';
import { generateToken, hashToken } from '../../shared/secrets.js';
import { addInboxEntry } from '../inbox/inbox.service.js';
import { sessionErrors } from './sessions.errors.js';
import * as repository from './sessions.repository.js';
import { newDeviceEntry } from './sessions.texts.js';

const SESSION_VALIDITY_DAYS = 90;

/** `lastUsedAt` is written at most once in this interval, so that most requests only read. */
const LAST_USED_INTERVAL_MS = HOUR_MS;

/** Lists the user's unexpired sessions, most recently used first. */
export function listSessions(context, userId) {
  return repository.selectUnexpiredSessions(context.db, userId, context.clock.now());
}

function notifyNewDevice(context, session) {
  return addInboxEntry(context, {
    subscriptionId: session.subscriptionId,
    type: 'newDevice',
    uniqueKey: session.id,
    link: buildScreenLink('Security'),
    ...newDeviceEntry(session.deviceName),
  });
}

/**
 * Returns the bearer token of the new session; only its hash is stored. If another device is signed
 * in, the inbox reports the new one.
 */
export async function createSession(context, { userId, subscription, deviceName }) {
  const otherSessions = await listSessions(context, userId);
  const token = generateToken();
  const createdAt = context.clock.now();
  const session = await repository.insertSession(context.db, {
    tokenHash: hashToken(token),
    userId,
    subscriptionId: subscription.id,
    msisdn: subscription.msisdn,
    deviceName: deviceName || null,
    createdAt,
    lastUsedAt: createdAt,
    expiresAt: addDays(createdAt, SESSION_VALIDITY_DAYS),
  });
  if (otherSessions.length > 0) await notifyNewDevice(context, session);
  return token;
}

/** Resolves a bearer token to `{sessionId, userId, subscriptionId, msisdn}`, or undefined. */
export async function findSubscriberActor(context, token) {
  const now = context.clock.now();
  const session = await repository.selectSessionByToken(context.db, hashToken(token), now);
  if (!session) return undefined;

  const { sessionId, userId, subscriptionId, msisdn, lastUsedAt } = session;
  if (now - lastUsedAt >= LAST_USED_INTERVAL_MS) {
    await repository.updateSession(context.db, sessionId, { lastUsedAt: now });
  }
  return { sessionId, userId, subscriptionId, msisdn };
}

export async function revokeSession(context, actor, id) {
  const session = await repository.deleteSession(context.db, { id, userId: actor.userId });
  if (!session) throw sessionErrors.SESSION_NOT_FOUND();
}

export function revokeOtherSessions(context, actor) {
  return repository.deleteOtherSessions(context.db, actor);
}

export function revokeAllSessions(context, { subscription }) {
  return repository.deleteSessionsBySubscription(context.db, subscription.id);
}

export function pruneSessions(context) {
  return repository.deleteExpiredSessions(context.db, context.clock.now());
}

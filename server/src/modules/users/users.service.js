import { runTransaction } from '../../shared/db/database.js';
import { httpErrors } from '../../shared/http/http.errors.js';
import { emitEvent } from '../../shared/modules.js';
import { combineSections } from '../../shared/sections.js';
import {
  getSubscription,
  setSubscriptionLanguage,
} from '../subscriptions/subscriptions.service.js';
import * as repository from './users.repository.js';

export function findUser(context, subscriptionId) {
  return repository.selectUserBySubscription(context.db, subscriptionId);
}

export function findUserById(context, userId) {
  return repository.selectUser(context.db, userId);
}

/** Serializes the transactions that change one user's lists, so that their limits hold. */
export async function lockUser(context, userId) {
  if (!(await repository.lockUser(context.db, userId))) throw httpErrors.UNAUTHENTICATED();
}

export async function findOrCreateUser(context, subscriptionId) {
  const createdAt = context.clock.now();
  const user = await repository.insertUser(context.db, { subscriptionId, createdAt });
  if (!user) return findUser(context, subscriptionId);

  await emitEvent(context, 'user.created', { user });
  return user;
}

export async function getProfile(context, subscriptionId) {
  const [user, subscription] = await Promise.all([
    findUser(context, subscriptionId),
    getSubscription(context, subscriptionId),
  ]);
  const sections = combineSections(context.modules, 'userSections');
  return {
    id: user.id,
    msisdn: subscription.msisdn,
    name: user.name,
    email: user.email,
    language: subscription.language,
    createdAt: user.createdAt,
    ...(await sections.loadFields(context, { user, subscription })),
  };
}

export function updateProfile(context, actor, { name, language }) {
  return runTransaction(context, async (context) => {
    if (name !== undefined)
      await repository.updateUser(context.db, actor.userId, { name: name || null });
    if (language) await setSubscriptionLanguage(context, actor.subscriptionId, language);
  });
}

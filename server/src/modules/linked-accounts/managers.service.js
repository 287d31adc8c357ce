import { runTransaction } from '../../shared/db/database.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import { findUserById } from '../users/users.service.js';
import { linkErrors } from './linked-accounts.errors.js';
import * as repository from './linked-accounts.repository.js';
import { notifyLinkRevoked } from './notices.service.js';

async function getOwnerSubscription(context, link) {
  const owner = await findUserById(context, link.ownerUserId);
  return getSubscription(context, owner.subscriptionId);
}

/** Lists the links to the actor's own number, each with its owner's `msisdn`. */
export async function listManagers(context, actor) {
  const links = await repository.selectLinksBySubscription(context.db, actor.subscriptionId);
  return Promise.all(
    links.map(async (link) => {
      const { msisdn } = await getOwnerSubscription(context, link);
      return { id: link.id, msisdn, verifiedAt: link.verifiedAt };
    }),
  );
}

export function revokeManager(context, actor, id) {
  return runTransaction(context, async (context) => {
    const key = { id, subscriptionId: actor.subscriptionId };
    const link = await repository.deleteLinkToSubscription(context.db, key);
    if (!link) throw linkErrors.LINK_NOT_FOUND();

    const ownerSubscription = await getOwnerSubscription(context, link);
    await notifyLinkRevoked(context, link, ownerSubscription.id);
  });
}

import { formatMsisdn } from '../../contract/format.js';
import { runTransaction } from '../../shared/db/database.js';
import { lockActiveSubscription } from '../subscriptions/subscriptions.service.js';
import { findUser, lockUser } from '../users/users.service.js';
import { linkErrors } from './linked-accounts.errors.js';
import * as repository from './linked-accounts.repository.js';

export const MAX_LINK_COUNT = 5;

export function listLinks(context, actor) {
  return repository.selectLinksByOwner(context.db, actor.userId);
}

async function assertLinkable(context, actor, msisdn) {
  if (msisdn === actor.msisdn) throw linkErrors.LINK_TO_OWN_NUMBER();

  const links = await listLinks(context, actor);
  if (links.some((link) => link.msisdn === msisdn)) throw linkErrors.LINK_EXISTS();
  if (links.length >= MAX_LINK_COUNT) {
    throw linkErrors.LINK_LIMIT_REACHED({ maxCount: MAX_LINK_COUNT });
  }
}

/** Links a number whose holder has already consented. */
export function createLink(context, actor, { msisdn, nickname }) {
  return runTransaction(context, async (context) => {
    const subscription = await lockActiveSubscription(context, msisdn);
    await lockUser(context, actor.userId);
    await assertLinkable(context, actor, msisdn);
    return repository.insertLink(context.db, {
      ownerUserId: actor.userId,
      subscriptionId: subscription.id,
      msisdn,
      nickname: nickname || formatMsisdn(msisdn),
      verifiedAt: context.clock.now(),
    });
  });
}

export function removeLinksToSubscription(context, subscriptionId) {
  return repository.deleteLinksBySubscription(context.db, subscriptionId);
}

/** Removes the links to the subscription and the links that its user owns. */
export async function removeAllLinks(context, subscriptionId) {
  await removeLinksToSubscription(context, subscriptionId);
  const user = await findUser(context, subscriptionId);
  if (user) await repository.deleteLinksByOwner(context.db, user.id);
}

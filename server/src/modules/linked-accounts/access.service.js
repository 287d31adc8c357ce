import { linkErrors } from './linked-accounts.errors.js';
import { selectLinksByOwner } from './linked-accounts.repository.js';

/**
 * The one check that guards a number's balances and history. Resolves `msisdn` (default: the
 * actor's own) to `{id, msisdn, isOwn}`, and refuses a number that is neither own nor linked.
 */
export async function getManagedSubscription(context, actor, msisdn = actor.msisdn) {
  if (msisdn === actor.msisdn) return { id: actor.subscriptionId, msisdn, isOwn: true };

  const links = await selectLinksByOwner(context.db, actor.userId);
  const link = links.find((candidate) => candidate.msisdn === msisdn);
  if (!link) throw linkErrors.NUMBER_NOT_LINKED({ msisdn });
  return { id: link.subscriptionId, msisdn, isOwn: false };
}

export async function canManageSubscription(context, actor, subscriptionId) {
  if (!subscriptionId || !actor.userId) return false;
  if (subscriptionId === actor.subscriptionId) return true;

  const links = await selectLinksByOwner(context.db, actor.userId);
  return links.some((link) => link.subscriptionId === subscriptionId);
}

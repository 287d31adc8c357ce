import { runTransaction } from '../../shared/db/database.js';
import { emitEvent } from '../../shared/modules.js';
import { getOperator, isOnNet } from '../operators/operators.service.js';
import { subscriptionErrors } from './subscriptions.errors.js';
import * as repository from './subscriptions.repository.js';

function assertOnNet(context, msisdn) {
  if (isOnNet(context, msisdn)) return;
  throw subscriptionErrors.NUMBER_OFF_NET({ msisdn, operator: getOperator(context, msisdn) });
}

export function getSubscription(context, subscriptionId) {
  return repository.selectSubscription(context.db, subscriptionId);
}

export function findActiveSubscription(context, msisdn) {
  return repository.selectActiveSubscription(context.db, msisdn);
}

export async function getActiveSubscription(context, msisdn) {
  assertOnNet(context, msisdn);
  const subscription = await findActiveSubscription(context, msisdn);
  if (!subscription) throw subscriptionErrors.SUBSCRIPTION_NOT_FOUND({ msisdn });
  return subscription;
}

/** Lists active subscriptions in id order, for jobs that visit all of them. */
export function listActiveSubscriptions(context, { afterId, limit }) {
  return repository.selectActiveSubscriptionPage(context.db, { afterId, limit });
}

/** Creates a subscription, or corrects `activatedAt` of the number's active one. */
export function provisionSubscription(context, { msisdn, activatedAt }) {
  assertOnNet(context, msisdn);
  return runTransaction(context, async (context) => {
    const subscription = await repository.insertSubscription(context.db, { msisdn, activatedAt });
    if (subscription) {
      await emitEvent(context, 'subscription.provisioned', { subscription });
      return subscription;
    }
    const { id } = await getActiveSubscription(context, msisdn);
    return repository.updateSubscription(context.db, id, { activatedAt });
  });
}

/** Sets the language of the subscriber's SMS and short-code replies. */
export function setSubscriptionLanguage(context, subscriptionId, language) {
  return repository.updateSubscription(context.db, subscriptionId, { language });
}

/** Like getActiveSubscription, and defers a SIM swap or a termination until the transaction ends. */
export async function lockActiveSubscription(context, msisdn) {
  assertOnNet(context, msisdn);
  const subscription = await repository.lockActiveSubscription(context.db, msisdn);
  if (!subscription) throw subscriptionErrors.SUBSCRIPTION_NOT_FOUND({ msisdn });
  return subscription;
}

function applyNetworkEvent(context, msisdn, eventName, values) {
  return runTransaction(context, async (context) => {
    const { id } = await lockActiveSubscription(context, msisdn);
    const subscription = await repository.updateSubscription(context.db, id, values);
    await emitEvent(context, eventName, { subscription });
    return subscription;
  });
}

/** Records that the number moved to another SIM. Listeners end whatever the old SIM authorized. */
export function recordSimSwap(context, msisdn) {
  const simSwappedAt = context.clock.now();
  return applyNetworkEvent(context, msisdn, 'subscription.simSwapped', { simSwappedAt });
}

/** Ends the number's active subscription, which frees the number for a new holder. */
export function terminateSubscription(context, msisdn) {
  const terminatedAt = context.clock.now();
  return applyNetworkEvent(context, msisdn, 'subscription.terminated', { terminatedAt });
}

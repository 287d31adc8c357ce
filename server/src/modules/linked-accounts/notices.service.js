import { buildScreenLink } from '../../contract/links.js';
import { addInboxEntry } from '../inbox/inbox.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import {
  giftedPackSms,
  linkCreatedEntry,
  linkRevokedEntry,
  managedPurchaseSms,
} from './linked-accounts.texts.js';

export function notifyLinkCreated(context, link, ownerMsisdn) {
  return addInboxEntry(context, {
    subscriptionId: link.subscriptionId,
    type: 'linkCreated',
    uniqueKey: link.id,
    link: buildScreenLink('LinkedNumbers'),
    ...linkCreatedEntry(ownerMsisdn),
  });
}

export function notifyLinkRevoked(context, link, ownerSubscriptionId) {
  return addInboxEntry(context, {
    subscriptionId: ownerSubscriptionId,
    type: 'linkRevoked',
    uniqueKey: link.id,
    link: buildScreenLink('LinkedNumbers'),
    ...linkRevokedEntry(link.nickname),
  });
}

/** Tells the holder about a pack that another subscriber bought for the number. */
export async function notifyPackPurchased(context, purchase) {
  const { payerSubscriptionId, subscription, pack, paymentSource } = purchase;
  if (payerSubscriptionId === subscription.id) return;

  const payer = await getSubscription(context, payerSubscriptionId);
  const buildSms = paymentSource === 'wallet' ? giftedPackSms : managedPurchaseSms;
  await queueSubscriberSms(context, subscription.id, buildSms(payer.msisdn, pack));
}

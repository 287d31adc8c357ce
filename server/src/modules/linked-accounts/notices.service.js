import { buildScreenLink } from '../../contract/links.js';
import { addInboxEntry } from '../inbox/inbox.service.js';
import { linkCreatedEntry, linkRevokedEntry } from './linked-accounts.texts.js';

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

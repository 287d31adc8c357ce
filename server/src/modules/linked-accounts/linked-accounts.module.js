import { removeAllLinks, removeLinksToSubscription } from './linked-accounts.service.js';

export default {
  listeners: {
    'subscription.simSwapped': (context, { subscription }) =>
      removeLinksToSubscription(context, subscription.id),
    'subscription.terminated': (context, { subscription }) =>
      removeAllLinks(context, subscription.id),
    'user.deleting': (context, { actor }) => removeAllLinks(context, actor.subscriptionId),
  },
};

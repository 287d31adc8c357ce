import { z } from 'zod';
import { MAX_NICKNAME_LENGTH, linkedAccountDto, presentLink } from './linked-accounts.dto.js';
import { linkedAccountRoutes } from './linked-accounts.routes.js';
import { MAX_LINK_COUNT, listLinks, removeLinksToSubscription } from './linked-accounts.service.js';

export default {
  routes: linkedAccountRoutes,
  listeners: {
    'subscription.simSwapped': (context, { subscription }) =>
      removeLinksToSubscription(context, subscription.id),
    'subscription.terminated': (context, { subscription }) =>
      removeLinksToSubscription(context, subscription.id),
    'user.deleting': (context, { actor }) =>
      removeLinksToSubscription(context, actor.subscriptionId),
  },
  homeSections: {
    linkedAccounts: {
      schema: z.array(linkedAccountDto),
      load: async (context, { actor }) => (await listLinks(context, actor)).map(presentLink),
    },
  },
  appConfigSections: {
    linkedAccounts: {
      schema: z.object({ maxCount: z.int(), maxNicknameLength: z.int() }),
      load: () => ({ maxCount: MAX_LINK_COUNT, maxNicknameLength: MAX_NICKNAME_LENGTH }),
    },
  },
};

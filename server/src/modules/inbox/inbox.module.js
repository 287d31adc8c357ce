import { z } from 'zod';
import { inboxRoutes } from './inbox.routes.js';
import { countUnreadEntries, eraseInbox, pruneInboxEntries } from './inbox.service.js';

export default {
  routes: inboxRoutes,
  jobs: { pruneInboxEntries },
  schedules: { pruneInboxEntries: '35 20 * * *' },
  listeners: {
    'user.deleting': (context, { actor }) => eraseInbox(context, actor.subscriptionId),
    'subscription.terminated': (context, { subscription }) => eraseInbox(context, subscription.id),
  },
  homeSections: {
    unreadCount: {
      schema: z.int(),
      load: (context, { actor }) => countUnreadEntries(context, actor.subscriptionId),
    },
  },
};

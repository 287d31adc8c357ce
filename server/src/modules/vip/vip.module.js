import { pruneSpendingDays, recordSpending, reverseSpending } from './spending.service.js';
import { tierField } from './vip.dto.js';
import { vipRoutes } from './vip.routes.js';
import { getVipTier } from './vip.service.js';

export default {
  routes: vipRoutes,
  jobs: { pruneSpendingDays },
  schedules: { pruneSpendingDays: '35 20 * * *' },
  listeners: {
    'pack.purchased': (context, { payerSubscriptionId, pack }) =>
      recordSpending(context, [{ subscriptionId: payerSubscriptionId, amountMMK: pack.priceMMK }]),
    'usage.charged': (context, { charges }) => recordSpending(context, charges),
    'transaction.reversed': (context, { transaction }) => reverseSpending(context, transaction),
  },
  homeSections: {
    vipTier: {
      schema: tierField().nullable(),
      load: (context, { subscription }) =>
        subscription.isOwn ? getVipTier(context, subscription.id) : null,
    },
  },
  userSections: {
    vipTier: {
      schema: tierField(),
      load: (context, { subscription }) => getVipTier(context, subscription.id),
    },
  },
};

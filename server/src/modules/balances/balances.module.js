import { balanceDto } from './balances.dto.js';
import { balanceRoutes } from './balances.routes.js';
import { getBalance } from './balances.service.js';
import { pruneBuckets, revokeBuckets } from './buckets.service.js';
import { sendExpiryNotices } from './expiry-notices.service.js';
import { openMainBalance } from './main-balance.service.js';

export default {
  routes: balanceRoutes,
  jobs: { sendExpiryNotices, pruneBuckets },
  // 02:30 UTC is 09:00 in Myanmar, so no notice arrives at night.
  schedules: { sendExpiryNotices: '30 2 * * *', pruneBuckets: '40 20 * * *' },
  listeners: {
    'transaction.reversed': (context, { transaction }) => revokeBuckets(context, transaction),
    'subscription.provisioned': (context, { subscription }) =>
      openMainBalance(context, subscription.id),
  },
  homeSections: {
    balance: {
      schema: balanceDto,
      load: (context, { subscription }) => getBalance(context, subscription),
    },
  },
};

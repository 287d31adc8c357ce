import { enqueueDueRenewals, processRenewal } from './due-renewals.service.js';
import { renewalRoutes } from './renewals.routes.js';
import {
  cancelAllRenewals,
  cancelTransactionRenewal,
  pruneRenewals,
  scheduleRenewal,
} from './renewals.service.js';

async function handlePackPurchase(context, purchase) {
  if (!purchase.autoRenew) return undefined;
  return { payerDetails: { renewsAt: await scheduleRenewal(context, purchase) } };
}

export default {
  routes: renewalRoutes,
  jobs: { enqueueDueRenewals, processRenewal, pruneRenewals },
  schedules: { enqueueDueRenewals: '*/5 * * * *', pruneRenewals: '40 20 * * *' },
  listeners: {
    'pack.purchased': handlePackPurchase,
    'transaction.reversed': (context, { transaction }) =>
      cancelTransactionRenewal(context, transaction),
    'user.deleting': (context, { actor }) => cancelAllRenewals(context, actor.subscriptionId),
    'subscription.terminated': (context, { subscription }) =>
      cancelAllRenewals(context, subscription.id),
  },
};

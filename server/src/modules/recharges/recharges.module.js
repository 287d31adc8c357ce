import { checkRecharge } from './recharge-checks.service.js';
import { rechargeRoutes } from './recharges.routes.js';
import { assertNoPendingRecharge, assertNotRecharge } from './recharges.service.js';

export default {
  routes: rechargeRoutes,
  jobs: { checkRecharge },
  listeners: {
    'transaction.reversed': (context, { transaction }) => assertNotRecharge(context, transaction),
    'user.deleting': (context, { actor }) => assertNoPendingRecharge(context, actor.subscriptionId),
  },
};

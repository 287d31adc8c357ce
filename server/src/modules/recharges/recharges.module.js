import { checkRecharge, requeueOverdueRecharges } from './recharge-checks.service.js';
import { rechargeRoutes } from './recharges.routes.js';
import { assertNoPendingRecharge } from './recharges.service.js';

export default {
  routes: rechargeRoutes,
  jobs: { checkRecharge, requeueOverdueRecharges },
  schedules: { requeueOverdueRecharges: '* * * * *' },
  listeners: {
    'user.deleting': (context, { actor }) => assertNoPendingRecharge(context, actor.subscriptionId),
  },
};

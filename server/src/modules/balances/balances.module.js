import { balanceDto } from './balances.dto.js';
import { balanceRoutes } from './balances.routes.js';
import { getBalance } from './balances.service.js';
import { openMainBalance } from './main-balance.service.js';

export default {
  routes: balanceRoutes,
  listeners: {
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

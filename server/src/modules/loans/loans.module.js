import { z } from 'zod';
import { loanRoutes } from './loans.routes.js';
import { assertNothingOwed, getOwedAmount, recoverLoan } from './loans.service.js';

export default {
  routes: loanRoutes,
  listeners: {
    'topup.credited': recoverLoan,
    'user.deleting': (context, { actor }) => assertNothingOwed(context, actor.subscriptionId),
  },
  homeSections: {
    loanOwedMMK: {
      schema: z.int().nullable(),
      load: (context, { subscription }) =>
        subscription.isOwn ? getOwedAmount(context, subscription.id) : null,
    },
  },
};

import { z } from 'zod';
import { findOrCreateCode } from './referral-codes.service.js';
import { countRefereeSpending, rewardReferral } from './referral-rewards.service.js';
import { referralRoutes } from './referrals.routes.js';

export default {
  routes: referralRoutes,
  jobs: { rewardReferral },
  listeners: {
    'user.created': (context, { user }) => findOrCreateCode(context, user.subscriptionId),
    'spending.recorded': countRefereeSpending,
  },
  userSections: {
    referralCode: {
      schema: z.string(),
      load: async (context, { subscription }) =>
        (await findOrCreateCode(context, subscription.id)).code,
    },
  },
};

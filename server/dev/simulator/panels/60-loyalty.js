import { z } from 'zod';
import { msisdnField } from '../../../src/modules/operators/operators.dto.js';
import { redeemClaim } from '../../../src/modules/rewards/claims.service.js';
import { redemptionBody } from '../../../src/modules/rewards/rewards.dto.js';
import { getActiveSubscription } from '../../../src/modules/subscriptions/subscriptions.service.js';
import { getVipTier } from '../../../src/modules/vip/vip.service.js';
import { integerField } from '../../../src/shared/http/fields.js';
import { TEST_LOGINS } from '../../data/test-logins.js';
import { addSpending } from '../../factories/loyalty.js';

export default {
  title: 'VIP and referral',
  actions: {
    addSpending: {
      label: 'Count spending toward VIP and referral',
      fields: { msisdn: TEST_LOGINS.regular.msisdn, amountMMK: 30_000 },
      schema: z.object({
        msisdn: msisdnField(),
        amountMMK: integerField({ min: 1, max: 1_000_000 }),
      }),
      async run(context, { msisdn, amountMMK }) {
        const { id: subscriptionId } = await getActiveSubscription(context, msisdn);
        await addSpending(context, { subscriptionId }, amountMMK);
        return { vipTier: await getVipTier(context, subscriptionId) };
      },
    },
    redeemReward: {
      label: 'Redeem a reward code',
      fields: { code: '' },
      schema: redemptionBody,
      async run(context, { code }) {
        const { partnerName, discountPercent } = await redeemClaim(context, code);
        return { partnerName, discountPercent };
      },
    },
  },
};

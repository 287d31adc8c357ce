import { REFERRAL_TERMS } from '../../src/modules/referrals/referrals.terms.js';
import { claimReward, redeemClaim } from '../../src/modules/rewards/claims.service.js';
import { saveRewards } from '../../src/modules/rewards/rewards.service.js';
import { SEINPAN_PACKS } from '../data/packs.js';
import { PARTNER_REWARDS } from '../data/rewards.js';
import { addSpending, createReferee } from '../factories/loyalty.js';
import { buyPack, topUp } from '../factories/subscribers.js';

const EARLIER_PACK = SEINPAN_PACKS['combo-month'];

export default [
  { daysAgo: 90, run: (context) => saveRewards(context, PARTNER_REWARDS) },
  {
    // With the purchases of the last month, this one makes `regular` silver.
    daysAgo: 61,
    time: '18:20',
    async run(context, { regular }) {
      await topUp(context, regular, EARLIER_PACK.priceMMK);
      await buyPack(context, regular, EARLIER_PACK);
    },
  },
  {
    daysAgo: 12,
    time: '08:40',
    async run(context, { regular }) {
      const { code } = await claimReward(context, regular.subscriptionId, 'tea-shop');
      await redeemClaim(context, code);
      const referee = await createReferee(context, regular);
      await addSpending(context, referee, REFERRAL_TERMS.requiredSpendingMMK);
    },
  },
  {
    daysAgo: 1,
    time: '17:05',
    async run(context, { regular, heavy }) {
      await createReferee(context, regular);
      await claimReward(context, heavy.subscriptionId, 'cinema');
    },
  },
];

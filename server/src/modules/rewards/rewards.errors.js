import { defineErrors } from '../../shared/errors.js';

export const rewardErrors = defineErrors({
  REWARD_NOT_FOUND: {
    status: 404,
    en: 'This reward is no longer offered.',
    my: 'ဤဆုလာဘ်ကို မပေးတော့ပါ။',
  },
  REWARD_TIER_TOO_LOW: {
    status: 403,
    en: 'This reward is for a higher VIP tier.',
    my: 'ဤဆုလာဘ်သည် ပိုမြင့်သော VIP အဆင့်အတွက် ဖြစ်ပါသည်။',
  },
  CLAIM_NOT_FOUND: {
    status: 404,
    technical: 'code: no reward claim has this code',
  },
  CLAIM_REDEEMED: {
    status: 409,
    technical: ({ redeemedAt }) => `code: the claim was redeemed at ${redeemedAt.toISOString()}`,
  },
  CLAIM_EXPIRED: {
    status: 409,
    technical: ({ expiresAt }) => `code: the claim expired at ${expiresAt.toISOString()}`,
  },
});

export const REFERRAL_TERMS = {
  entryWindowDays: 7,
  requiredSpendingMMK: 3000,
  rewardDataMB: 500,
  rewardValidityDays: 30,
  maxRewardsPerMonth: 10,
};

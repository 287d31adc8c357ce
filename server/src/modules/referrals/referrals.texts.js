import { formatData } from '../../contract/format.js';

export const REWARD_BUCKET_NAMES = { name: 'Invitation gift', nameMy: 'ဖိတ်ခေါ်မှု လက်ဆောင်' };

export function buildRewardTexts({ rewardDataMB, rewardValidityDays }) {
  const data = formatData(rewardDataMB);
  return {
    title: { en: `You got ${data}`, my: `${data} ရရှိပါသည်` },
    body: {
      en: `Your invitation gift of ${data} is ready to use for ${rewardValidityDays} days.`,
      my: `ဖိတ်ခေါ်မှု လက်ဆောင် ${data} ကို ${rewardValidityDays} ရက်အတွင်း သုံးနိုင်ပါပြီ။`,
    },
  };
}

import { formatData } from '../../contract/format.js';

export function buildWinnerSms({ dataMB, validityDays }) {
  return {
    en: `Seinpan Gem Hunt: you found all the gems and won ${formatData(dataMB)}, valid for ${validityDays} days. It is in your balance.`,
    my: `စိန်ပန်း ရတနာရှာပွဲ: ရတနာအားလုံး ရှာတွေ့၍ ဒေတာ ${formatData(dataMB)} ဆု ရပါပြီ။ ${validityDays} ရက် သုံးနိုင်ပါသည်။`,
  };
}

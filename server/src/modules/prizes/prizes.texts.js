import { formatData } from '../../contract/format.js';

function describePrize({ dataMB, voiceMin }) {
  if (dataMB > 0) return { en: formatData(dataMB), my: `ဒေတာ ${formatData(dataMB)}` };
  return { en: `${voiceMin} minutes`, my: `ဖုန်းပြောချိန် ${voiceMin} မိနစ်` };
}

export function buildPrizeMessage(source, prize) {
  const amount = describePrize(prize);
  return {
    title: { en: `You won ${amount.en}`, my: `${amount.my} ဆု ရပါပြီ` },
    body: {
      en: `${source.name}: it is in your balance and valid for ${prize.validityDays} days.`,
      my: `${source.nameMy}ကို သင့်လက်ကျန်ထဲ ထည့်ပြီးပါပြီ။ ${prize.validityDays} ရက် သုံးနိုင်ပါသည်။`,
    },
  };
}

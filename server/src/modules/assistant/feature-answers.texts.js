import { formatMsisdn, formatNumber } from '../../contract/format.js';
import {
  describeData,
  describeDay,
  describeMinutes,
  describeMoney,
  describeName,
} from './phrases.texts.js';

const TIER_NAMES = {
  silver: { en: 'Silver', my: 'ငွေ' },
  gold: { en: 'Gold', my: 'ရွှေ' },
  platinum: { en: 'Platinum', my: 'ပလက်တီနမ်' },
};

export const NO_ADVICE = {
  en: 'I can’t match one pack to your usage yet. You can choose from the catalog or build your own.',
  my: 'သင့်သုံးစွဲမှုနှင့် ကိုက်ညီသော ပက်ကေ့ချ်ကို မရွေးပေးနိုင်သေးပါ။ စာရင်းထဲမှ ရွေးနိုင်သလို စိတ်ကြိုက်လည်း ဖန်တီးနိုင်ပါသည်။',
};

export const NO_WALLET = {
  en: 'You have no wallet yet. Open one to send money and to top up numbers on any operator.',
  my: 'ပိုက်ဆံအိတ် မဖွင့်ရသေးပါ။ ဖွင့်လိုက်လျှင် ငွေလွှဲနိုင်ပြီး မည်သည့် အော်ပရေတာကိုမဆို ငွေဖြည့်နိုင်ပါသည်။',
};

export function describeAdvice(dailyUsage, { id, name, nameMy }) {
  const data = describeData(dailyUsage.dataMB);
  const calls = describeMinutes(dailyUsage.voiceMin);
  return {
    en: `You use about ${data.en} and ${calls.en} a day. The cheapest way to cover that is ${id ? name : 'a custom pack'}.`,
    my: `တစ်ရက်လျှင် ${data.my} နှင့် ${calls.my} ခန့် သုံးပါသည်။ လုံလောက်ပြီး အသက်သာဆုံးမှာ ${nameMy} ဖြစ်ပါသည်။`,
  };
}

export function listPackFacts({ dataMB, voiceMin, validityDays, priceMMK }) {
  const validity = {
    en: validityDays === 1 ? '1 day' : `${validityDays} days`,
    my: `${validityDays} ရက်`,
  };
  return [
    dataMB > 0 && { label: { en: 'Data', my: 'ဒေတာ' }, value: describeData(dataMB) },
    voiceMin > 0 && { label: { en: 'Calls', my: 'ဖုန်းပြော' }, value: describeMinutes(voiceMin) },
    { label: { en: 'Validity', my: 'သက်တမ်း' }, value: validity },
    { label: { en: 'Price', my: 'စျေးနှုန်း' }, value: describeMoney(priceMMK) },
  ].filter(Boolean);
}

export function describeRenewals(renewalCount) {
  if (renewalCount === 0) {
    return {
      en: 'Nothing renews automatically. A pack renews only if you choose that when you buy it.',
      my: 'အလိုအလျောက် သက်တမ်းတိုးမည့် ပက်ကေ့ချ် မရှိပါ။ ဝယ်စဉ် သင်ကိုယ်တိုင် ရွေးမှသာ သက်တမ်းတိုးပါသည်။',
    };
  }
  return {
    en: 'Here is what renews from your main balance. You can stop any of it in Auto-renewals.',
    my: 'အောက်ပါတို့ကို မူရင်းလက်ကျန်ဖြင့် သက်တမ်းတိုးပါမည်။ အချိန်မရွေး ရပ်နိုင်ပါသည်။',
  };
}

export function buildRenewalFact({ pack, renewsAt }, now) {
  return { label: describeName(pack), value: describeDay(renewsAt, now) };
}

export function describeLoan({ eligibility, eligibleAt, loans }, now) {
  if (eligibility === 'loanOutstanding') {
    const debt = describeMoney(loans[0].owedMMK);
    return {
      en: `You owe ${debt.en} of emergency credit. It is taken from your next top-up.`,
      my: `ကြိုသုံးငွေ ${debt.my} ဆပ်ရန် ကျန်ပါသည်။ နောက်တစ်ကြိမ် ငွေဖြည့်ချိန်တွင် နုတ်ယူပါမည်။`,
    };
  }
  if (eligibility === 'subscriptionTooNew') {
    const day = describeDay(eligibleAt, now);
    return {
      en: `Your number is still new. You can take emergency credit ${day.en}.`,
      my: `သင့်နံပါတ် အသစ်ဖြစ်နေပါသေးသည်။ ${day.my} ကြိုသုံးငွေ ယူနိုင်ပါမည်။`,
    };
  }
  return {
    en: 'You can take emergency credit now. It is repaid, with a fee, from your next top-up.',
    my: 'ကြိုသုံးငွေ ယခု ယူနိုင်ပါသည်။ နောက်တစ်ကြိမ် ငွေဖြည့်ချိန်တွင် ဝန်ဆောင်ခနှင့်အတူ ပြန်နုတ်ပါမည်။',
  };
}

export function describeWalletBalance(balanceMMK) {
  const amount = describeMoney(balanceMMK);
  return { en: `Your wallet has ${amount.en}.`, my: `ပိုက်ဆံအိတ်ထဲတွင် ${amount.my} ရှိပါသည်။` };
}

export function describeVipTier(tier) {
  const name = TIER_NAMES[tier];
  if (!name) {
    return {
      en: 'You are not a VIP yet. Packs and usage both count toward it.',
      my: 'VIP မဖြစ်သေးပါ။ ပက်ကေ့ချ် ဝယ်ယူမှုနှင့် သုံးစွဲမှု နှစ်မျိုးလုံး ထည့်တွက်ပါသည်။',
    };
  }
  return { en: `You are a ${name.en} VIP.`, my: `သင်သည် ${name.my}အဆင့် VIP ဖြစ်ပါသည်။` };
}

export function listVipFacts({ spentMMK, windowDays }, nextTier) {
  const spentFact = {
    label: { en: `Spent in ${windowDays} days`, my: `${windowDays} ရက်အတွင်း သုံးငွေ` },
    value: describeMoney(spentMMK),
  };
  if (!nextTier) return [spentFact];

  const name = TIER_NAMES[nextTier.tier];
  const label = { en: `To reach ${name.en}`, my: `${name.my}အဆင့် ရရန် လိုငွေ` };
  return [spentFact, { label, value: describeMoney(nextTier.thresholdMMK - spentMMK) }];
}

export function describeGames({ canSpin }, { gemsFound, levels }) {
  const spin = canSpin
    ? { en: 'Your free spin for today is waiting.', my: 'ယနေ့အတွက် အခမဲ့ လှည့်ခွင့် ရှိပါသည်။' }
    : { en: 'Your next free spin is tomorrow.', my: 'မနက်ဖြန်တွင် အခမဲ့ ထပ်လှည့်နိုင်ပါမည်။' };
  return {
    en: `${spin.en} You have found ${gemsFound} of ${levels.length} gems this month.`,
    my: `${spin.my} ယခုလတွင် ရတနာ ${levels.length} လုံးအနက် ${gemsFound} လုံး တွေ့ပြီးပါပြီ။`,
  };
}

export function buildCoinFact(coinCount) {
  const number = formatNumber(coinCount);
  return { label: { en: 'Coins', my: 'ဒင်္ဂါး' }, value: { en: number, my: `${number} ပြား` } };
}

export function describeOwnNumber(msisdn) {
  const number = formatMsisdn(msisdn);
  return { en: `Your number is ${number}.`, my: `သင့်နံပါတ်မှာ ${number} ဖြစ်ပါသည်။` };
}

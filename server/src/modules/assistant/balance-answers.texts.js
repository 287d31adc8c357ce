import {
  describeData,
  describeDay,
  describeMinutes,
  describeMoney,
  describeName,
  describeSms,
} from './phrases.texts.js';

const MAIN_BALANCE_LABEL = { en: 'Main balance', my: 'မူရင်းလက်ကျန်' };

const DEBIT_LABELS = {
  pack: { en: 'Packs', my: 'ပက်ကေ့ချ်များ' },
  usage: { en: 'Use outside a pack', my: 'ပက်ကေ့ချ် ပြင်ပ သုံးစွဲမှု' },
  loanRepay: { en: 'Emergency credit repaid', my: 'ကြိုသုံးငွေ ပြန်ဆပ်မှု' },
};

export function describeMainBalance({ mainMMK, isExpired }) {
  const amount = describeMoney(mainMMK);
  if (isExpired) {
    return {
      en: `Your main balance of ${amount.en} has expired. Top up any amount to use it again.`,
      my: `မူရင်းလက်ကျန် ${amount.my} သက်တမ်းကုန်နေပါသည်။ ပြန်သုံးနိုင်ရန် ငွေဖြည့်ပါ။`,
    };
  }
  return { en: `Your main balance is ${amount.en}.`, my: `မူရင်းလက်ကျန် ${amount.my} ရှိပါသည်။` };
}

export function listAmountFacts({ dataMB, voiceMin, sms }) {
  return [
    { label: { en: 'Data', my: 'ဒေတာ' }, value: describeData(dataMB) },
    { label: { en: 'Calls', my: 'ဖုန်းပြော' }, value: describeMinutes(voiceMin) },
    { label: { en: 'Texts', my: 'စာတို' }, value: describeSms(sms) },
  ];
}

export function describeDataLeft(dataMB, dataEnd, now) {
  if (dataMB === 0) return { en: 'You have no data left.', my: 'ဒေတာ မကျန်တော့ပါ။' };

  const amount = describeData(dataMB);
  const text = { en: `You have ${amount.en} of data left.`, my: `ဒေတာ ${amount.my} ကျန်ပါသည်။` };
  if (!dataEnd) return text;

  const day = describeDay(dataEnd.endsAt, now);
  if (dataEnd.cause === 'expiry') {
    return { en: `${text.en} It expires ${day.en}.`, my: `${text.my} ${day.my} သက်တမ်းကုန်ပါမည်။` };
  }
  return {
    en: `${text.en} At your usual pace it runs out ${day.en}.`,
    my: `${text.my} ပုံမှန်အတိုင်း သုံးလျှင် ${day.my} ကုန်ပါမည်။`,
  };
}

export function describeMinutesLeft(voiceMin) {
  const amount = describeMinutes(voiceMin);
  return { en: `You have ${amount.en} of calls left.`, my: `ဖုန်းပြော ${amount.my} ကျန်ပါသည်။` };
}

export function describeSmsLeft(sms) {
  const amount = describeSms(sms);
  return { en: `You have ${amount.en} left.`, my: `စာတို ${amount.my} ကျန်ပါသည်။` };
}

export function listExpiryFacts({ expiresAt, isExpired }, buckets, now) {
  const bucketFacts = buckets.map((bucket) => ({
    label: describeName(bucket),
    value: describeDay(bucket.expiresAt, now),
  }));
  if (!expiresAt) return bucketFacts;

  const value = isExpired ? { en: 'expired', my: 'သက်တမ်းကုန်ပြီး' } : describeDay(expiresAt, now);
  return [...bucketFacts, { label: MAIN_BALANCE_LABEL, value }];
}

export function describeExpiry(factCount) {
  if (factCount === 0) {
    return {
      en: 'You have no balance or pack that can expire.',
      my: 'သက်တမ်းကုန်မည့် လက်ကျန် သို့မဟုတ် ပက်ကေ့ချ် မရှိပါ။',
    };
  }
  return { en: 'Here is what expires next.', my: 'သက်တမ်းကုန်မည့် ရက်များမှာ အောက်ပါအတိုင်း ဖြစ်ပါသည်။' };
}

export function describeSpending(totalMMK, dayCount) {
  if (totalMMK === 0) {
    return {
      en: `Nothing was spent from your main balance in the last ${dayCount} days.`,
      my: `ပြီးခဲ့သော ${dayCount} ရက်အတွင်း မူရင်းလက်ကျန်မှ ငွေ မသုံးထားပါ။`,
    };
  }
  const total = describeMoney(totalMMK);
  return {
    en: `In the last ${dayCount} days, ${total.en} was spent from your main balance.`,
    my: `ပြီးခဲ့သော ${dayCount} ရက်အတွင်း မူရင်းလက်ကျန်မှ ${total.my} သုံးထားပါသည်။`,
  };
}

export function buildDebitFact({ kind, amountMMK }) {
  return { label: DEBIT_LABELS[kind], value: describeMoney(amountMMK) };
}

export function describeUsagePeriod(dayCount) {
  return {
    en: `Here is what you used in the last ${dayCount} days.`,
    my: `ပြီးခဲ့သော ${dayCount} ရက်အတွင်း သုံးစွဲမှုမှာ အောက်ပါအတိုင်း ဖြစ်ပါသည်။`,
  };
}

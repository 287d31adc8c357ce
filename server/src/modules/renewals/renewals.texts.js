import { formatNumber } from '../../contract/format.js';

export const SKIP_REASON_TEXTS = {
  insufficientFunds: { en: 'your main balance was too low', my: 'မူရင်းလက်ကျန် မလုံလောက်သဖြင့်' },
  balanceExpired: { en: 'your main balance has expired', my: 'မူရင်းလက်ကျန် သက်တမ်းကုန်နေသဖြင့်' },
  priceRisen: { en: 'its price has gone up', my: 'စျေးနှုန်း တက်သွားသဖြင့်' },
  packReduced: { en: 'it now includes less', my: 'ပါဝင်သော ပမာဏ လျော့သွားသဖြင့်' },
  packWithdrawn: { en: 'it is no longer on sale', my: 'မရောင်းတော့သဖြင့်' },
};

export function buildNoticeTexts({ name, nameMy, priceMMK }) {
  const price = formatNumber(priceMMK);
  return {
    title: { en: `${name} renews in 24 hours`, my: `${nameMy} ကို 24 နာရီအတွင်း သက်တမ်းတိုးပါမည်` },
    body: {
      en: `${name} renews in about 24 hours for ${price} MMK from your main balance. You can cancel in the Seinpan app under Auto-renewals.`,
      my: `${nameMy} ကို 24 နာရီခန့်အကြာတွင် မူရင်းလက်ကျန် ${price} ကျပ်ဖြင့် သက်တမ်းတိုးပါမည်။ စိန်ပန်း အက်ပ်၏ အလိုအလျောက် သက်တမ်းတိုးမှုများတွင် ရပ်နိုင်ပါသည်။`,
    },
  };
}

export function buildRenewedTexts({ name, nameMy, priceMMK }) {
  const price = formatNumber(priceMMK);
  return {
    title: { en: `${name} was renewed`, my: `${nameMy} ကို သက်တမ်းတိုးပြီးပါပြီ` },
    body: {
      en: `${name} was renewed for ${price} MMK from your main balance.`,
      my: `${nameMy} ကို မူရင်းလက်ကျန် ${price} ကျပ်ဖြင့် သက်တမ်းတိုးပြီးပါပြီ။`,
    },
  };
}

export function buildSkippedTexts({ name, nameMy }, skipReason) {
  const reason = SKIP_REASON_TEXTS[skipReason];
  return {
    title: { en: `${name} was not renewed`, my: `${nameMy} ကို သက်တမ်း မတိုးခဲ့ပါ` },
    body: {
      en: `${name} was not renewed because ${reason.en}. Nothing was charged, and its auto-renewal is now off.`,
      my: `${reason.my} ${nameMy} ကို သက်တမ်း မတိုးခဲ့ပါ။ ငွေ မဖြတ်ပါ။ အလိုအလျောက် သက်တမ်းတိုးခြင်းကို ပိတ်ထားပါပြီ။`,
    },
  };
}

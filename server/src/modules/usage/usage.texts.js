import { formatData } from '../../contract/format.js';
import { RATES_MMK } from './rating.js';

export function buildLowDataText(dataMB) {
  const amount = formatData(dataMB);
  return {
    title: { en: 'Your data is running low', my: 'ဒေတာ ကုန်ခါနီးပါပြီ' },
    body: {
      en: `You have ${amount} left. Buy a pack to stay online.`,
      my: `ဒေတာ ${amount} သာ ကျန်ပါတော့သည်။ ဆက်သုံးနိုင်ရန် ပက်ကေ့ချ် ဝယ်ပါ။`,
    },
  };
}

const PROTECTED_BODY = {
  en: 'Your data is used up. Balance protection has paused data until you buy a pack.',
  my: 'ဒေတာ ကုန်သွားပါပြီ။ လက်ကျန်ငွေ ကာကွယ်မှုကြောင့် ပက်ကေ့ချ် မဝယ်မချင်း ဒေတာ ရပ်ထားပါသည်။',
};

const UNPROTECTED_BODY = {
  en: `Your data is used up. Until you buy a pack, each MB costs ${RATES_MMK.dataMB} MMK from your main balance.`,
  my: `ဒေတာ ကုန်သွားပါပြီ။ ပက်ကေ့ချ် မဝယ်မချင်း 1 MB လျှင် ${RATES_MMK.dataMB} ကျပ် မူရင်းလက်ကျန်မှ ဖြတ်ပါမည်။`,
};

export function buildNoDataText(isProtected) {
  return {
    title: { en: 'No data left', my: 'ဒေတာ မကျန်တော့ပါ' },
    body: isProtected ? PROTECTED_BODY : UNPROTECTED_BODY,
  };
}

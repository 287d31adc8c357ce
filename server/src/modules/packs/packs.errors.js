import { defineErrors } from '../../shared/errors.js';

export const packErrors = defineErrors({
  PACK_NOT_FOUND: {
    status: 404,
    en: 'This pack is not on sale for this number.',
    my: 'ဤပက်ကေ့ချ်ကို ဤနံပါတ်အတွက် မရောင်းပါ။',
  },
  SEINPAN_ONLY: {
    status: 422,
    en: ({ operator }) =>
      `You can build a pack for Seinpan numbers only. Choose from ${operator}'s packs.`,
    my: ({ operator }) =>
      `စိတ်ကြိုက် ပက်ကေ့ချ်ကို စိန်ပန်း နံပါတ်များအတွက်သာ ရနိုင်ပါသည်။ ${operator} ပက်ကေ့ချ်များထဲမှ ရွေးပါ။`,
  },
  OFFER_NOT_FOUND: {
    status: 404,
    en: 'This offer has ended or was already used.',
    my: 'ဤကမ်းလှမ်းချက် ကုန်ဆုံးသွားပြီ သို့မဟုတ် သုံးပြီး ဖြစ်ပါသည်။',
  },
  OFFER_OWN_NUMBER_ONLY: {
    status: 403,
    en: 'This offer is for your own number only.',
    my: 'ဤကမ်းလှမ်းချက်သည် သင့်ကိုယ်ပိုင် နံပါတ်အတွက်သာ ဖြစ်ပါသည်။',
  },
  RENEWAL_NOT_ALLOWED: {
    status: 422,
    en: 'Only your own packs, paid from the main balance at the regular price, can renew automatically.',
    my: 'မူရင်းလက်ကျန်ဖြင့် ပုံမှန်စျေး ဝယ်သော ကိုယ်ပိုင် ပက်ကေ့ချ်များကိုသာ အလိုအလျောက် သက်တမ်းတိုးနိုင်ပါသည်။',
  },
  CUSTOM_PACK_EMPTY: {
    status: 400,
    en: 'Add some data or minutes to your pack.',
    my: 'ပက်ကေ့ချ်ထဲသို့ ဒေတာ သို့မဟုတ် မိနစ် ထည့်ပါ။',
  },
  CUSTOM_PACK_STEP: {
    status: 400,
    en: ({ step }) => `Choose an amount in steps of ${step}.`,
    my: ({ step }) => `${step} စီ တိုးသော ပမာဏကို ရွေးပါ။`,
  },
});

import { formatMsisdn } from '../../contract/format.js';

export const linkCodeSms = (code, ownerMsisdn) => ({
  en: `${code} lets ${formatMsisdn(ownerMsisdn)} manage your Seinpan number: see your balances, usage and history, top up, and buy packs with your balance. Share it only if you agree.`,
  my: `${code} ကုဒ်ဖြင့် ${formatMsisdn(ownerMsisdn)} သည် သင့် စိန်ပန်း နံပါတ်၏ လက်ကျန်ငွေ၊ သုံးစွဲမှုနှင့် မှတ်တမ်းကို ကြည့်နိုင်၊ ငွေဖြည့်နိုင်ပြီး သင့်လက်ကျန်ငွေဖြင့် ပက်ကေ့ချ် ဝယ်နိုင်ပါမည်။ သဘောတူမှသာ ကုဒ်ကို ပေးပါ။`,
});

export const linkCreatedEntry = (ownerMsisdn) => ({
  title: { en: 'Your number was linked', my: 'သင့်နံပါတ်ကို ချိတ်လိုက်ပါပြီ' },
  body: {
    en: `${formatMsisdn(ownerMsisdn)} can now manage your number. You can stop this at any time.`,
    my: `${formatMsisdn(ownerMsisdn)} က သင့်နံပါတ်ကို စီမံနိုင်ပါပြီ။ အချိန်မရွေး ရပ်နိုင်ပါသည်။`,
  },
});

export const linkRevokedEntry = (nickname) => ({
  title: { en: 'A linked number was removed', my: 'ချိတ်ထားသော နံပါတ်တစ်ခု ဖယ်ရှားခံရပါသည်' },
  body: {
    en: `${nickname} stopped sharing their number with you.`,
    my: `${nickname} က နံပါတ် စီမံခွင့်ကို ရပ်လိုက်ပါသည်။`,
  },
});

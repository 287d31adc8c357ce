export const pinResetCodeSms = {
  en: (code) =>
    `${code} is your code to reset your Seinpan wallet PIN. Never share it, not even with our staff.`,
  my: (code) => `${code} သည် စိန်ပန်း ပိုက်ဆံအိတ် PIN ပြန်သတ်မှတ်ရန် ကုဒ် ဖြစ်ပါသည်။ မည်သူ့ကိုမျှ မပေးပါနှင့်။`,
};

export const unfreezeCodeSms = {
  en: (code) =>
    `${code} is your code to unfreeze your Seinpan wallet. Never share it, not even with our staff.`,
  my: (code) => `${code} သည် စိန်ပန်း ပိုက်ဆံအိတ် ပြန်ဖွင့်ရန် ကုဒ် ဖြစ်ပါသည်။ မည်သူ့ကိုမျှ မပေးပါနှင့်။`,
};

export const pinChangedSms = {
  en: 'Your Seinpan wallet PIN was changed. If this was not you, freeze your wallet in the app now.',
  my: 'သင့် စိန်ပန်း ပိုက်ဆံအိတ် PIN ပြောင်းပြီးပါပြီ။ သင် မဟုတ်ပါက အက်ပ်တွင် ပိုက်ဆံအိတ်ကို ချက်ချင်း ရပ်ဆိုင်းပါ။',
};

export const nrcCorrectedSms = {
  en: 'Store staff changed the NRC digits of your Seinpan wallet. If you did not ask for this, freeze your wallet in the app now.',
  my: 'သင့် စိန်ပန်း ပိုက်ဆံအိတ်၏ မှတ်ပုံတင် နံပါတ်ကို ဆိုင်ဝန်ထမ်းက ပြင်ပြီးပါပြီ။ သင် မတောင်းဆိုထားပါက အက်ပ်တွင် ပိုက်ဆံအိတ်ကို ချက်ချင်း ရပ်ဆိုင်းပါ။',
};

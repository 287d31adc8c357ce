export const emailCodeMail = {
  en: (code) => ({
    subject: 'Confirm your email for Seinpan',
    text: `${code} is your code to add this email to your Seinpan account. It is valid for 5 minutes.\n\nIf you did not ask for it, ignore this email.`,
  }),
  my: (code) => ({
    subject: 'စိန်ပန်းအတွက် သင့်အီးမေးလ်ကို အတည်ပြုပါ',
    text: `${code} သည် ဤအီးမေးလ်ကို သင့် စိန်ပန်း အကောင့်တွင် ထည့်ရန် ကုဒ် ဖြစ်ပါသည်။ 5 မိနစ်အတွင်း အသုံးပြုပါ။\n\nသင် မတောင်းခဲ့ပါက ဤအီးမေးလ်ကို လျစ်လျူရှုပါ။`,
  }),
};

export const deletionCodeSms = {
  en: (code) => `${code} is your code to delete your Seinpan app account. Never share it.`,
  my: (code) => `${code} သည် စိန်ပန်း အက်ပ်အကောင့် ဖျက်ရန် ကုဒ် ဖြစ်ပါသည်။ မည်သူ့ကိုမျှ မပေးပါနှင့်။`,
};

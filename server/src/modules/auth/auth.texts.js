export const signInSms = {
  en: (code) =>
    `${code} is your code to sign in to Seinpan. Never share it, not even with our staff.`,
  my: (code) => `${code} သည် စိန်ပန်း အကောင့်ဝင်ရန် ကုဒ် ဖြစ်ပါသည်။ မည်သူ့ကိုမျှ မပေးပါနှင့်။`,
};

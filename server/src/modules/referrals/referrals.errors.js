import { defineErrors } from '../../shared/errors.js';

export const referralErrors = defineErrors({
  REFERRAL_CODE_NOT_FOUND: {
    status: 404,
    en: 'We could not find this code. Check it with your friend.',
    my: 'ဤကုဒ်ကို ရှာမတွေ့ပါ။ သူငယ်ချင်းနှင့် ပြန်စစ်ပါ။',
  },
  REFERRAL_CODE_OWN: {
    status: 400,
    en: "This is your own code. Enter a friend's code.",
    my: 'ဤကုဒ်သည် သင့်ကိုယ်ပိုင်ကုဒ် ဖြစ်ပါသည်။ သူငယ်ချင်း၏ ကုဒ်ကို ထည့်ပါ။',
  },
  REFERRAL_ALREADY_ENTERED: {
    status: 409,
    en: "You have already used a friend's code.",
    my: 'သူငယ်ချင်း၏ ကုဒ်ကို သုံးပြီး ဖြစ်ပါသည်။',
  },
  REFERRAL_ENTRY_CLOSED: {
    status: 409,
    en: ({ entryWindowDays }) =>
      `A friend's code works only in your first ${entryWindowDays} days in the app.`,
    my: ({ entryWindowDays }) => `သူငယ်ချင်း၏ ကုဒ်ကို အက်ပ် စသုံးပြီး ${entryWindowDays} ရက်အတွင်းသာ ထည့်နိုင်ပါသည်။`,
  },
});

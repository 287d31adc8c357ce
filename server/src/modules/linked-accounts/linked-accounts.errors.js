import { defineErrors } from '../../shared/errors.js';

export const linkErrors = defineErrors({
  NUMBER_NOT_LINKED: {
    status: 403,
    en: 'This number is not linked to your account.',
    my: 'ဤနံပါတ်ကို သင့်အကောင့်နှင့် ချိတ်မထားပါ။',
  },
  LINK_NOT_FOUND: {
    status: 404,
    en: 'This number is no longer linked.',
    my: 'ဤနံပါတ်ကို ချိတ်ထားခြင်း မရှိတော့ပါ။',
  },
  LINK_TO_OWN_NUMBER: {
    status: 422,
    en: 'This is your own number. Enter another one.',
    my: 'ဤနံပါတ်သည် သင့်နံပါတ် ဖြစ်ပါသည်။ အခြားနံပါတ် ရိုက်ထည့်ပါ။',
  },
  LINK_EXISTS: {
    status: 409,
    en: 'You have already linked this number.',
    my: 'ဤနံပါတ်ကို ချိတ်ထားပြီး ဖြစ်ပါသည်။',
  },
  LINK_LIMIT_REACHED: {
    status: 409,
    en: ({ maxCount }) => `You can link up to ${maxCount} numbers. Remove one first.`,
    my: ({ maxCount }) => `နံပါတ် ${maxCount} ခုအထိသာ ချိတ်နိုင်ပါသည်။ တစ်ခုကို အရင် ဖယ်ရှားပါ။`,
  },
});

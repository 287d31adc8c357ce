import { defineErrors } from '../../shared/errors.js';

export const altNumberErrors = defineErrors({
  ALT_NUMBER_EXISTS: {
    status: 409,
    en: 'This number is already on your profile.',
    my: 'ဤနံပါတ်သည် သင့်ပရိုဖိုင်တွင် ရှိပြီး ဖြစ်ပါသည်။',
  },
  ALT_NUMBER_LIMIT_REACHED: {
    status: 409,
    en: ({ maxCount }) => `You can add up to ${maxCount} other numbers. Remove one first.`,
    my: ({ maxCount }) => `အရန်နံပါတ် ${maxCount} ခုအထိသာ ထည့်နိုင်ပါသည်။ တစ်ခုကို အရင် ဖယ်ရှားပါ။`,
  },
  ALT_NUMBER_NOT_FOUND: {
    status: 404,
    en: 'This number is no longer on your profile.',
    my: 'ဤနံပါတ်သည် သင့်ပရိုဖိုင်တွင် မရှိတော့ပါ။',
  },
});

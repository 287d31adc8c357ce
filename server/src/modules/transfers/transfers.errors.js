import { defineErrors } from '../../shared/errors.js';

export const transferErrors = defineErrors({
  TRANSFER_TO_SELF: {
    status: 422,
    en: 'This is your own number. Enter the number of the person to pay.',
    my: 'ဤနံပါတ်သည် သင့်နံပါတ် ဖြစ်ပါသည်။ ငွေလက်ခံသူ၏ နံပါတ်ကို ရိုက်ထည့်ပါ။',
  },
  RECIPIENT_LOOKUP_LIMIT: {
    status: 429,
    en: 'You have checked too many new numbers today. You can still send to recent recipients.',
    my: 'ယနေ့ နံပါတ်အသစ် အများအပြား စစ်ပြီး ဖြစ်ပါသည်။ မကြာသေးမီက လွှဲခဲ့သူများထံ ဆက်လွှဲနိုင်ပါသည်။',
  },
});

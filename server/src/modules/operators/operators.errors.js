import { defineErrors } from '../../shared/errors.js';

export const operatorErrors = defineErrors({
  MSISDN_INVALID: {
    status: 400,
    en: 'Enter a Myanmar mobile number, starting with 09.',
    my: '09 ဖြင့် စသော မြန်မာ ဖုန်းနံပါတ်ကို မှန်အောင် ရိုက်ထည့်ပါ။',
    technical: 'must be a Myanmar mobile number',
  },
});

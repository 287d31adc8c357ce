import { defineErrors } from '../../shared/errors.js';

export const balanceErrors = defineErrors({
  BALANCE_EXPIRED: {
    status: 422,
    en: 'The main balance has expired. Top up any amount to use it again.',
    my: 'မူရင်းလက်ကျန် သက်တမ်းကုန်ပြီး ဖြစ်ပါသည်။ ပြန်သုံးနိုင်ရန် ငွေဖြည့်ပါ။',
  },
});

import { defineErrors } from '../../shared/errors.js';

export const renewalErrors = defineErrors({
  RENEWAL_NOT_FOUND: {
    status: 404,
    en: 'This auto-renewal is already off.',
    my: 'ဤအလိုအလျောက် သက်တမ်းတိုးမှုကို ပိတ်ပြီး ဖြစ်ပါသည်။',
  },
});

import { defineErrors } from '../../shared/errors.js';

export const sessionErrors = defineErrors({
  SESSION_NOT_FOUND: {
    status: 404,
    en: 'That device is already signed out.',
    my: 'ထိုစက်မှ အကောင့်ထွက်ပြီး ဖြစ်ပါသည်။',
  },
});

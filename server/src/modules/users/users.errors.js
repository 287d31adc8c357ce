import { defineErrors } from '../../shared/errors.js';

export const userErrors = defineErrors({
  EMAIL_INVALID: {
    status: 400,
    en: 'Enter an email address, such as name@example.com.',
    my: 'name@example.com ကဲ့သို့ အီးမေးလ်လိပ်စာ ရိုက်ထည့်ပါ။',
    technical: 'must be an email address',
  },
});

import { defineErrors } from '../../shared/errors.js';

export const linkErrors = defineErrors({
  NUMBER_NOT_LINKED: {
    status: 403,
    en: 'This number is not linked to your account.',
    my: 'ဤနံပါတ်ကို သင့်အကောင့်နှင့် ချိတ်မထားပါ။',
  },
});

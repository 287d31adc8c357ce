import { defineErrors } from '../../shared/errors.js';

export const wheelErrors = defineErrors({
  SPIN_USED: {
    status: 409,
    en: 'You have had today’s spin. The next one is ready at midnight.',
    my: 'ယနေ့အတွက် လှည့်ပြီးပါပြီ။ ညသန်းခေါင်တွင် ထပ်လှည့်နိုင်ပါမည်။',
  },
});

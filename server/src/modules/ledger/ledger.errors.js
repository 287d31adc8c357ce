import { defineErrors } from '../../shared/errors.js';

export const ledgerErrors = defineErrors({
  INSUFFICIENT_FUNDS: {
    status: 422,
    en: 'The balance is too low for this payment.',
    my: 'ဤငွေပေးချေမှုအတွက် လက်ကျန်ငွေ မလုံလောက်ပါ။',
    technical: ({ amountMMK }) => `The debited account holds less than amountMMK ${amountMMK}`,
  },
  LEDGER_MISMATCH: {
    status: 500,
    technical: ({ differences }) => differences.join('\n'),
  },
});

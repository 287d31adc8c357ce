import { defineErrors } from '../../shared/errors.js';

export const transactionErrors = defineErrors({
  TRANSACTION_NOT_FOUND: {
    status: 404,
    en: 'We have no record of this payment.',
    my: 'ဤငွေပေးချေမှု မှတ်တမ်း မရှိပါ။',
    technical: ({ id }) => `No transaction has id ${id}`,
  },
});

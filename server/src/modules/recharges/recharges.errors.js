import { defineErrors } from '../../shared/errors.js';

export const rechargeErrors = defineErrors({
  RECHARGE_PENDING: {
    status: 409,
    en: 'A payment to another operator is still pending. Wait until it finishes.',
    my: 'အခြား အော်ပရေတာသို့ ငွေပေးချေမှု ဆောင်ရွက်နေဆဲ ဖြစ်ပါသည်။ ပြီးဆုံးသည်အထိ စောင့်ပါ။',
  },
  RECHARGE_IRREVERSIBLE: {
    status: 409,
    technical: ({ id }) => `Transaction ${id} was delivered by another operator`,
  },
  STUCK_RECHARGE_NOT_FOUND: {
    status: 404,
    technical: ({ id }) => `No recharge with id ${id} is both pending and flagged`,
  },
});

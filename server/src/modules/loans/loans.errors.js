import { formatNumber } from '../../contract/format.js';
import { defineErrors } from '../../shared/errors.js';
import { formatDate } from '../../shared/i18n/dates.js';

export const loanErrors = defineErrors({
  LOAN_OUTSTANDING: {
    status: 409,
    en: ({ owedMMK }) =>
      `You still owe ${formatNumber(owedMMK)} MMK of emergency credit. Top up to repay it first.`,
    my: ({ owedMMK }) => `ကြိုသုံးငွေ ${formatNumber(owedMMK)} ကျပ် ဆပ်ရန် ကျန်ပါသည်။ အရင် ငွေဖြည့်ပါ။`,
  },
  LOAN_SUBSCRIPTION_TOO_NEW: {
    status: 422,
    en: ({ eligibleAt }) => `You can use emergency credit from ${formatDate(eligibleAt).en}.`,
    my: ({ eligibleAt }) => `ကြိုသုံးငွေကို ${formatDate(eligibleAt).my} မှစ၍ ရယူနိုင်ပါမည်။`,
  },
  LOAN_AMOUNT_NOT_OFFERED: {
    status: 400,
    en: ({ amountsMMK }) => `Choose ${amountsMMK.map(formatNumber).join(' or ')} MMK.`,
    my: ({ amountsMMK }) => `${amountsMMK.map(formatNumber).join(' သို့မဟုတ် ')} ကျပ် ကို ရွေးပါ။`,
  },
});

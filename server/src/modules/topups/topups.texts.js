import { formatMsisdn, formatNumber } from '../../contract/format.js';

export const buildTopupReceivedSms = (payerMsisdn, amountMMK) => ({
  en: `${formatMsisdn(payerMsisdn)} topped up your Seinpan number with ${formatNumber(amountMMK)} MMK.`,
  my: `${formatMsisdn(payerMsisdn)} က သင့် စိန်ပန်း နံပါတ်သို့ ${formatNumber(amountMMK)} ကျပ် ဖြည့်ပေးလိုက်ပါသည်။`,
});

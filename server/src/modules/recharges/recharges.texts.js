import { formatMsisdn, formatNumber } from '../../contract/format.js';

export function buildRefundSms({ amountMMK, msisdn, operator }) {
  const amount = formatNumber(amountMMK);
  return {
    en: `${operator} did not accept your payment for ${formatMsisdn(msisdn)}. ${amount} MMK is back in your Seinpan wallet.`,
    my: `${formatMsisdn(msisdn)} အတွက် ငွေပေးချေမှုကို ${operator} က လက်မခံပါ။ ${amount} ကျပ်ကို သင့် စိန်ပန်း ပိုက်ဆံအိတ်ထဲ ပြန်ထည့်ပြီးပါပြီ။`,
  };
}

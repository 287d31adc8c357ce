import { formatMsisdn, formatNumber } from '../../contract/format.js';

export const transferReceivedTitle = { en: 'Money received', my: 'ငွေ လက်ခံရရှိပါသည်' };

/** Has no sender's note or name: text from a stranger would read as the operator's own. */
export const buildTransferReceivedText = (senderMsisdn, amountMMK) => ({
  en: `You received ${formatNumber(amountMMK)} MMK from ${formatMsisdn(senderMsisdn)} in your Seinpan wallet.`,
  my: `${formatMsisdn(senderMsisdn)} ထံမှ ${formatNumber(amountMMK)} ကျပ်ကို သင့် စိန်ပန်း ပိုက်ဆံအိတ်ထဲ လက်ခံရရှိပါသည်။`,
});

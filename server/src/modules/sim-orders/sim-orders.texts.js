import { formatNumber } from '../../contract/format.js';

function describeCashDue({ paymentSource, priceMMK }) {
  if (paymentSource !== 'cash') return { en: '', my: '' };
  const price = formatNumber(priceMMK);
  return { en: ` Have ${price} MMK ready.`, my: ` ငွေသား ${price} ကျပ် အသင့်ပြင်ထားပါ။` };
}

function describeRefund({ paymentSource, priceMMK }) {
  if (paymentSource !== 'wallet') return { en: '', my: '' };
  const price = formatNumber(priceMMK);
  return {
    en: ` ${price} MMK is back in your wallet.`,
    my: ` ${price} ကျပ်ကို ပိုက်ဆံအိတ်ထဲ ပြန်ထည့်ပေးပြီးပါပြီ။`,
  };
}

/** The inbox entry for each status. Its `body` is also the SMS. */
export const orderProgressTexts = {
  placed: ({ orderNo }) => ({
    title: { en: 'SIM order placed', my: 'ဆင်းမ်ကတ် မှာယူပြီးပါပြီ' },
    body: {
      en: `We have your Seinpan SIM order ${orderNo}. We will tell you when it is on its way.`,
      my: `စိန်ပန်း ဆင်းမ်ကတ် အော်ဒါ ${orderNo} ကို လက်ခံရရှိပါပြီ။ စတင်ပို့ဆောင်ချိန်တွင် အကြောင်းကြားပါမည်။`,
    },
  }),
  packed: ({ orderNo }) => ({
    title: { en: 'Your SIM is packed', my: 'ဆင်းမ်ကတ် ထုပ်ပိုးပြီးပါပြီ' },
    body: {
      en: `Your Seinpan SIM order ${orderNo} is packed and waiting for the courier.`,
      my: `စိန်ပန်း ဆင်းမ်ကတ် အော်ဒါ ${orderNo} ကို ထုပ်ပိုးပြီး ပို့ဆောင်ရန် အသင့်ဖြစ်ပါပြီ။`,
    },
  }),
  shipped: (order) => ({
    title: { en: 'Your SIM is on its way', my: 'ဆင်းမ်ကတ် ပို့ဆောင်နေပါပြီ' },
    body: {
      en: `Your Seinpan SIM order ${order.orderNo} is on its way.${describeCashDue(order).en}`,
      my: `စိန်ပန်း ဆင်းမ်ကတ် အော်ဒါ ${order.orderNo} ကို ပို့ဆောင်နေပါပြီ။${describeCashDue(order).my}`,
    },
  }),
  delivered: ({ orderNo }) => ({
    title: { en: 'Your SIM was delivered', my: 'ဆင်းမ်ကတ် ရောက်ရှိပါပြီ' },
    body: {
      en: `Your Seinpan SIM order ${orderNo} was delivered. Thank you.`,
      my: `စိန်ပန်း ဆင်းမ်ကတ် အော်ဒါ ${orderNo} ကို ပို့ဆောင်ပြီးပါပြီ။ ကျေးဇူးတင်ပါသည်။`,
    },
  }),
  cancelled: (order) => ({
    title: { en: 'SIM order cancelled', my: 'ဆင်းမ်ကတ် အော်ဒါ ပယ်ဖျက်ပြီးပါပြီ' },
    body: {
      en: `Your Seinpan SIM order ${order.orderNo} is cancelled.${describeRefund(order).en}`,
      my: `စိန်ပန်း ဆင်းမ်ကတ် အော်ဒါ ${order.orderNo} ကို ပယ်ဖျက်ပြီးပါပြီ။${describeRefund(order).my}`,
    },
  }),
};

import { formatMsisdn, formatNumber } from '../../contract/format.js';

export function buildLinkedPurchaseSms({ pack, payerMsisdn }) {
  const payer = formatMsisdn(payerMsisdn);
  const price = formatNumber(pack.priceMMK);
  return {
    en: `${payer} bought ${pack.name} for your number with ${price} MMK of your main balance.`,
    my: `${payer} က သင့် မူရင်းလက်ကျန် ${price} ကျပ်ဖြင့် သင့်နံပါတ်အတွက် ${pack.nameMy} ကို ဝယ်ပေးလိုက်ပါသည်။`,
  };
}

export function buildGiftSms({ pack, payerMsisdn }) {
  const payer = formatMsisdn(payerMsisdn);
  return {
    en: `${payer} bought ${pack.name} for you. It is ready to use, and you were not charged.`,
    my: `${payer} က သင့်အတွက် ${pack.nameMy} ကို ဝယ်ပေးလိုက်ပါသည်။ ယခု သုံးနိုင်ပြီး သင့်ထံမှ ငွေ မဖြတ်ပါ။`,
  };
}

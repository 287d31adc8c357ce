import { formatNumber } from '../../contract/format.js';

export const depositTitle = { en: 'Money added', my: 'ငွေသွင်းပြီးပါပြီ' };

export const buildDepositText = (amountMMK) => ({
  en: `${formatNumber(amountMMK)} MMK was added to your Seinpan wallet at a store.`,
  my: `ဆိုင်တွင် သင့် စိန်ပန်း ပိုက်ဆံအိတ်ထဲသို့ ${formatNumber(amountMMK)} ကျပ် သွင်းပြီးပါပြီ။`,
});

export const buildCashOutText = (amountMMK) => ({
  en: `You took ${formatNumber(amountMMK)} MMK in cash from your Seinpan wallet.`,
  my: `သင့် စိန်ပန်း ပိုက်ဆံအိတ်မှ ငွေသား ${formatNumber(amountMMK)} ကျပ် ထုတ်ယူပြီးပါပြီ။`,
});

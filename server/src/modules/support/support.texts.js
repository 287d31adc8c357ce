import { formatNumber } from '../../contract/format.js';

export function buildReversalSms({ ref, amountMMK }) {
  const amount = formatNumber(amountMMK);
  return {
    en: `Seinpan reversed payment ${ref} of ${amount} MMK. The money went back to where it came from.`,
    my: `စိန်ပန်းမှ ငွေပေးချေမှု ${ref} (${amount} ကျပ်) ကို ပြန်ရုပ်သိမ်းလိုက်ပါပြီ။ ငွေကို မူလနေရာသို့ ပြန်ထည့်ပေးပြီးပါပြီ။`,
  };
}

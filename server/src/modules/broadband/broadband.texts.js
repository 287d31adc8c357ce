import { formatMsisdn } from '../../contract/format.js';

export const linkCodeSms = {
  en: ({ code, accountNo, requesterMsisdn }) =>
    `${code} is the code that lets ${formatMsisdn(requesterMsisdn)} see and pay your Seinpan home broadband ${accountNo}. Share it only if you agree.`,
  my: ({ code, accountNo, requesterMsisdn }) =>
    `${code} သည် သင့် စိန်ပန်း အိမ်သုံး အင်တာနက် ${accountNo} ကို ${formatMsisdn(requesterMsisdn)} မှ ကြည့်ရှု ငွေပေးချေခွင့်ပြုသော ကုဒ် ဖြစ်ပါသည်။ သဘောတူမှသာ ပေးပါ။`,
};

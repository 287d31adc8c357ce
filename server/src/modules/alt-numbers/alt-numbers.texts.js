import { formatMsisdn } from '../../contract/format.js';

export const altNumberCodeSms = (code, ownerMsisdn) => ({
  en: `${code} is the code to add this number as a contact for the Seinpan account ${formatMsisdn(ownerMsisdn)}.`,
  my: `${code} သည် ဤနံပါတ်ကို စိန်ပန်း အကောင့် ${formatMsisdn(ownerMsisdn)} ၏ အရန်နံပါတ်အဖြစ် ထည့်ရန် ကုဒ် ဖြစ်ပါသည်။`,
});

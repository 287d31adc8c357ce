import { defineErrors } from '../../shared/errors.js';

export const subscriptionErrors = defineErrors({
  NUMBER_OFF_NET: {
    status: 422,
    en: ({ operator }) => `This number is with ${operator}. Enter a Seinpan number.`,
    my: ({ operator }) => `ဤနံပါတ်သည် ${operator} နံပါတ် ဖြစ်ပါသည်။ စိန်ပန်း နံပါတ် ရိုက်ထည့်ပါ။`,
    technical: ({ msisdn, operator }) =>
      `msisdn ${msisdn} belongs to ${operator}, not to ON_NET_PREFIXES`,
  },
  SUBSCRIPTION_NOT_FOUND: {
    status: 404,
    en: 'This Seinpan number is not in use. Check the number.',
    my: 'ဤ စိန်ပန်း နံပါတ်ကို အသုံးပြုထားခြင်း မရှိပါ။ နံပါတ်ကို စစ်ဆေးပါ။',
    technical: ({ msisdn }) => `msisdn ${msisdn} has no active subscription`,
  },
});

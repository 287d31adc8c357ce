import { defineErrors } from '../../shared/errors.js';

export const broadbandErrors = defineErrors({
  BROADBAND_ACCOUNT_NO_INVALID: {
    status: 400,
    en: 'Enter the account number as it is printed on your bill.',
    my: 'ဘေလ်ပေါ်ရှိ အကောင့်နံပါတ်အတိုင်း ရိုက်ထည့်ပါ။',
    technical: 'must have 4 to 20 letters or digits',
  },
  BROADBAND_ACCOUNT_NOT_FOUND: {
    status: 404,
    en: 'No broadband account has this number. Check it on your bill.',
    my: 'ဤနံပါတ်ဖြင့် အိမ်သုံး အင်တာနက် အကောင့် မရှိပါ။ ဘေလ်ပေါ်တွင် ပြန်စစ်ပါ။',
    technical: ({ accountNo }) => `No broadband account has accountNo ${accountNo}`,
  },
  BROADBAND_NOT_LINKED: {
    status: 404,
    en: 'Link this broadband account first.',
    my: 'ဤ အိမ်သုံး အင်တာနက် အကောင့်ကို အရင် ချိတ်ပါ။',
  },
});

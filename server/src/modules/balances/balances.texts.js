import { formatNumber } from '../../contract/format.js';
import { formatDate } from '../../shared/i18n/dates.js';

export function buildPackExpiryText({ name, nameMy, expiresAt }) {
  const date = formatDate(expiresAt);
  return {
    title: { en: `${name} ends soon`, my: `${nameMy} သက်တမ်းကုန်တော့မည်` },
    body: {
      en: `${name} ends on ${date.en}. Use what is left before then.`,
      my: `${nameMy} သည် ${date.my} တွင် သက်တမ်းကုန်ပါမည်။ ကျန်သည်များကို မကုန်မီ သုံးပါ။`,
    },
  };
}

export function buildMainExpiryText({ mainMMK, expiresAt }) {
  const date = formatDate(expiresAt);
  const amount = formatNumber(mainMMK);
  return {
    title: { en: 'Your main balance expires soon', my: 'မူရင်းလက်ကျန် သက်တမ်းကုန်တော့မည်' },
    body: {
      en: `Your ${amount} MMK is valid until ${date.en}. Top up any amount to keep using it.`,
      my: `လက်ကျန် ${amount} ကျပ် သည် ${date.my} တွင် သက်တမ်းကုန်ပါမည်။ ဆက်သုံးနိုင်ရန် ငွေဖြည့်ပါ။`,
    },
  };
}

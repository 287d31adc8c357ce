import { defineErrors } from '../../shared/errors.js';
import { formatWait } from '../../shared/i18n/durations.js';

export const voucherErrors = defineErrors({
  VOUCHER_PIN_INCORRECT: {
    status: 400,
    en: ({ attemptsLeft }) =>
      `That card PIN is not right. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`,
    my: ({ attemptsLeft }) => `ငွေဖြည့်ကတ် PIN မမှန်ပါ။ ${attemptsLeft} ကြိမ် ထပ်ကြိုးစားနိုင်ပါသည်။`,
  },
  VOUCHER_LOCKED: {
    status: 423,
    en: ({ retryAfter }) => `Too many wrong card PINs. Try again in ${formatWait(retryAfter).en}.`,
    my: ({ retryAfter }) =>
      `ငွေဖြည့်ကတ် PIN အကြိမ်များစွာ မှားနေပါသည်။ ${formatWait(retryAfter).my} အကြာတွင် ပြန်ကြိုးစားပါ။`,
  },
  VOUCHER_USED: {
    status: 409,
    en: 'This card has already been used.',
    my: 'ဤငွေဖြည့်ကတ်ကို အသုံးပြုပြီး ဖြစ်ပါသည်။',
  },
});

import { defineErrors } from '../../shared/errors.js';
import { formatWait } from '../../shared/i18n/durations.js';

export const otpErrors = defineErrors({
  OTP_INCORRECT: {
    status: 400,
    en: ({ attemptsLeft }) =>
      `That code is not right. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`,
    my: ({ attemptsLeft }) => `ကုဒ် မမှန်ပါ။ ${attemptsLeft} ကြိမ် ထပ်ကြိုးစားနိုင်ပါသည်။`,
  },
  OTP_EXPIRED: {
    status: 400,
    en: 'That code is no longer valid. Ask for a new one.',
    my: 'ကုဒ် သက်တမ်းကုန်ပြီး ဖြစ်ပါသည်။ ကုဒ်အသစ် တောင်းပါ။',
  },
  OTP_LOCKED: {
    status: 423,
    en: ({ retryAfter }) => `Too many wrong codes. Try again in ${formatWait(retryAfter).en}.`,
    my: ({ retryAfter }) =>
      `ကုဒ် အကြိမ်များစွာ မှားနေပါသည်။ ${formatWait(retryAfter).my} အကြာတွင် ပြန်ကြိုးစားပါ။`,
  },
  OTP_RESEND_TOO_SOON: {
    status: 429,
    en: ({ retryAfter }) =>
      `We just sent a code. You can ask for another in ${formatWait(retryAfter).en}.`,
    my: ({ retryAfter }) => `ကုဒ် ပို့ပြီးပါပြီ။ ${formatWait(retryAfter).my} အကြာတွင် ထပ်တောင်းနိုင်ပါသည်။`,
  },
  OTP_DELIVERY_FAILED: {
    status: 503,
    en: 'We could not send the code. Try again in a moment.',
    my: 'ကုဒ် ပို့၍ မရပါ။ ခဏနေ ပြန်ကြိုးစားပါ။',
  },
});

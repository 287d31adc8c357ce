import { formatNumber } from '../../contract/format.js';
import { defineErrors } from '../errors.js';
import { formatWait } from '../i18n/durations.js';

export const httpErrors = defineErrors({
  INVALID_REQUEST: {
    status: 400,
    en: 'Some details are missing or not valid. Check them and try again.',
    my: 'အချက်အလက်အချို့ မပြည့်စုံပါ သို့မဟုတ် မမှန်ပါ။ စစ်ဆေးပြီး ပြန်ကြိုးစားပါ။',
    technical: ({ field, reason }) => `${field}: ${reason}`,
  },
  NOT_A_NUMBER: {
    status: 400,
    en: 'Enter a number, using digits only.',
    my: 'ဂဏန်းများသာ ရိုက်ထည့်ပါ။',
    technical: 'must be a non-negative integer',
  },
  NOT_A_WHOLE_NUMBER: {
    status: 400,
    en: 'Enter a whole number, without decimals.',
    my: 'ဒသမ မပါသော ကိန်းပြည့် ရိုက်ထည့်ပါ။',
    technical: 'must be an integer, without a decimal part',
  },
  OUT_OF_RANGE: {
    status: 400,
    en: ({ min, max }) => `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}.`,
    my: ({ min, max }) => `${formatNumber(min)} မှ ${formatNumber(max)} အတွင်း ရိုက်ထည့်ပါ။`,
    technical: ({ min, max }) => `must be from ${min} to ${max}`,
  },
  WRONG_DIGIT_COUNT: {
    status: 400,
    en: ({ digitCount }) => `Enter all ${digitCount} digits.`,
    my: ({ digitCount }) => `ဂဏန်း ${digitCount} လုံး ရိုက်ထည့်ပါ။`,
    technical: ({ digitCount }) => `must have ${digitCount} digits`,
  },
  TEXT_EMPTY: {
    status: 400,
    en: 'Fill in this field.',
    my: 'ဤအကွက်ကို ဖြည့်ပါ။',
    technical: 'must not be empty',
  },
  TEXT_TOO_LONG: {
    status: 400,
    en: ({ maxLength }) => `Use at most ${maxLength} characters.`,
    my: ({ maxLength }) => `စာလုံး ${maxLength} လုံးထက် မပိုရပါ။`,
    technical: ({ maxLength }) => `must have at most ${maxLength} characters`,
  },
  TEXT_UNREADABLE: {
    status: 400,
    en: 'The text has a character that cannot be saved. Type it again.',
    my: 'သိမ်း၍မရသော စာလုံး ပါနေပါသည်။ ပြန်ရိုက်ထည့်ပါ။',
    technical: 'must not contain control characters or unpaired surrogates',
  },
  MALFORMED_REQUEST: {
    status: 400,
    en: 'The request could not be read. Try again.',
    my: 'တောင်းဆိုချက်ကို ဖတ်၍မရပါ။ ပြန်ကြိုးစားပါ။',
    technical: ({ reason }) => `The request could not be parsed (${reason})`,
  },
  UNAUTHENTICATED: {
    status: 401,
    en: 'Sign in again to continue.',
    my: 'ဆက်လုပ်ရန် အကောင့် ပြန်ဝင်ပါ။',
    technical: 'The Authorization header has no valid bearer token',
  },
  ROLE_FORBIDDEN: {
    status: 403,
    technical: ({ role }) => `An API key with role "${role}" may not call this route`,
  },
  NOT_FOUND: {
    status: 404,
    en: 'We could not find that.',
    my: 'ရှာမတွေ့ပါ။',
    technical: 'No resource matches the request path',
  },
  BODY_TOO_LARGE: {
    status: 413,
    en: 'That is too much to send at once.',
    my: 'တစ်ကြိမ်တည်း ပို့ရန် များလွန်းပါသည်။',
    technical: ({ limitBytes }) => `The request body exceeds ${limitBytes} bytes`,
  },
  TOO_MANY_REQUESTS: {
    status: 429,
    en: ({ retryAfter }) => `Too many tries. Try again in ${formatWait(retryAfter).en}.`,
    my: ({ retryAfter }) => `ကြိုးစားမှု များလွန်းပါသည်။ ${formatWait(retryAfter).my} အကြာတွင် ပြန်ကြိုးစားပါ။`,
  },
  INTERNAL_ERROR: {
    status: 500,
    en: 'Something went wrong on our side. Try again in a moment.',
    my: 'စနစ်တွင် အမှား ဖြစ်သွားပါသည်။ ခဏနေ ပြန်ကြိုးစားပါ။',
    technical: 'Unexpected server error; the server log has the cause',
  },
});

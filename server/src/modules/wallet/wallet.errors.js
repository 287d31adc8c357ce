import { formatNumber } from '../../contract/format.js';
import { defineErrors } from '../../shared/errors.js';
import { formatWait } from '../../shared/i18n/durations.js';

const formatTries = (count) => `${count} ${count === 1 ? 'try' : 'tries'}`;

export const walletErrors = defineErrors({
  WALLET_NOT_FOUND: {
    status: 404,
    en: 'Open your wallet first.',
    my: 'ပိုက်ဆံအိတ်ကို အရင် ဖွင့်ပါ။',
  },
  WALLET_ALREADY_OPEN: {
    status: 409,
    en: 'You already have a wallet.',
    my: 'ပိုက်ဆံအိတ် ဖွင့်ပြီး ဖြစ်ပါသည်။',
  },
  RECIPIENT_WALLET_NOT_FOUND: {
    status: 404,
    en: 'This number has no Seinpan wallet. Check the number, or ask them to open one.',
    my: 'ဤနံပါတ်တွင် စိန်ပန်း ပိုက်ဆံအိတ် မရှိပါ။ နံပါတ်ကို စစ်ပါ သို့မဟုတ် ပိုက်ဆံအိတ် ဖွင့်ခိုင်းပါ။',
    technical: ({ msisdn }) => `msisdn ${msisdn} has no active wallet`,
  },
  WALLET_PIN_WEAK: {
    status: 400,
    en: 'That PIN is easy to guess. Avoid equal or consecutive digits.',
    my: 'ဤ PIN သည် ခန့်မှန်းရ လွယ်ပါသည်။ ဂဏန်းတူများ၊ အစဉ်လိုက် ဂဏန်းများ မသုံးပါနှင့်။',
  },
  WALLET_PIN_INCORRECT: {
    status: 400,
    en: ({ attemptsLeft }) => `That PIN is not right. ${formatTries(attemptsLeft)} left.`,
    my: ({ attemptsLeft }) => `PIN မမှန်ပါ။ ${attemptsLeft} ကြိမ် ထပ်ကြိုးစားနိုင်ပါသည်။`,
  },
  WALLET_LOCKED: {
    status: 423,
    en: ({ retryAfter }) =>
      `Too many wrong PINs. Your wallet is locked for ${formatWait(retryAfter).en}.`,
    my: ({ retryAfter }) => `PIN အကြိမ်များစွာ မှားသဖြင့် ပိုက်ဆံအိတ်ကို ${formatWait(retryAfter).my} ပိတ်ထားပါသည်။`,
  },
  WALLET_BLOCKED: {
    status: 423,
    en: ({ retryAfter }) =>
      `After a PIN reset or a SIM change, payments pause for your safety. Try again in ${formatWait(retryAfter).en}.`,
    my: ({ retryAfter }) =>
      `PIN ပြန်သတ်မှတ်ပြီး သို့မဟုတ် ဆင်းမ်ကတ် လဲပြီးနောက် လုံခြုံရေးအတွက် ငွေပေးချေမှု ခေတ္တရပ်ထားပါသည်။ ${formatWait(retryAfter).my} အကြာတွင် ပြန်ကြိုးစားပါ။`,
    technical: ({ blockedUntil }) =>
      `Wallet debits are blocked until ${blockedUntil.toISOString()}`,
  },
  WALLET_FROZEN: {
    status: 403,
    en: 'Your wallet is frozen. Unfreeze it to pay.',
    my: 'ပိုက်ဆံအိတ်ကို ရပ်ဆိုင်းထားပါသည်။ ငွေပေးချေရန် ပြန်ဖွင့်ပါ။',
    technical: 'The wallet is frozen by its holder',
  },
  WALLET_DAILY_LIMIT: {
    status: 422,
    en: ({ remainingAmount }) =>
      `That is over your daily limit. You can send ${formatNumber(remainingAmount)} MMK more today.`,
    my: ({ remainingAmount }) =>
      `တစ်ရက် ကန့်သတ်ချက် ကျော်နေပါသည်။ ယနေ့ ${formatNumber(remainingAmount)} ကျပ် ထပ်လွှဲနိုင်ပါသည်။`,
  },
  WALLET_NOT_EMPTY: {
    status: 409,
    en: ({ balanceMMK }) =>
      `Your wallet still holds ${formatNumber(balanceMMK)} MMK. Send it or cash it out first.`,
    my: ({ balanceMMK }) =>
      `ပိုက်ဆံအိတ်ထဲတွင် ${formatNumber(balanceMMK)} ကျပ် ကျန်နေပါသည်။ အရင် လွှဲပါ သို့မဟုတ် ထုတ်ယူပါ။`,
  },
  NRC_INCORRECT: {
    status: 400,
    en: ({ attemptsLeft }) => `Those NRC digits are not right. ${formatTries(attemptsLeft)} left.`,
    my: ({ attemptsLeft }) => `မှတ်ပုံတင် နံပါတ် မမှန်ပါ။ ${attemptsLeft} ကြိမ် ထပ်ကြိုးစားနိုင်ပါသည်။`,
    technical: ({ attemptsLeft }) => `nrcDigits do not match; attemptsLeft is ${attemptsLeft}`,
  },
  NRC_LOCKED: {
    status: 423,
    en: ({ retryAfter }) =>
      `Too many wrong NRC digits. Try again in ${formatWait(retryAfter).en}, or take your NRC to a store.`,
    my: ({ retryAfter }) =>
      `မှတ်ပုံတင် နံပါတ် အကြိမ်များစွာ မှားနေပါသည်။ ${formatWait(retryAfter).my} အကြာတွင် ပြန်ကြိုးစားပါ သို့မဟုတ် မှတ်ပုံတင်ဖြင့် ဆိုင်သို့ လာပါ။`,
    technical: ({ retryAfter }) => `nrcDigits verification is locked for ${retryAfter} seconds`,
  },
});

import { defineErrors } from '../../shared/errors.js';

export const cashErrors = defineErrors({
  DEPOSIT_DAILY_LIMIT: {
    status: 422,
    technical: ({ remainingAmount }) =>
      `amountMMK exceeds the ${remainingAmount} MMK that this API key may still deposit today`,
  },
  CASH_OUT_PENDING: {
    status: 409,
    en: 'You have an unused cash-out code. Use it or cancel it first.',
    my: 'မသုံးရသေးသော ငွေထုတ်ကုဒ် ရှိနေပါသည်။ အရင် သုံးပါ သို့မဟုတ် ပယ်ဖျက်ပါ။',
  },
  CASH_OUT_NOT_FOUND: {
    status: 404,
    en: 'This cash-out code has already been used or has expired.',
    my: 'ဤငွေထုတ်ကုဒ်ကို သုံးပြီး သို့မဟုတ် သက်တမ်းကုန်ပြီး ဖြစ်ပါသည်။',
    technical: 'The wallet has no unused, unexpired cash-out code',
  },
  CASH_OUT_CODE_INCORRECT: {
    status: 400,
    technical: ({ attemptsLeft }) => `code does not match; attemptsLeft is ${attemptsLeft}`,
  },
  CASH_OUT_LOCKED: {
    status: 423,
    technical: ({ retryAfter }) => `code verification is locked for ${retryAfter} seconds`,
  },
  CASH_IRREVERSIBLE: {
    status: 409,
    technical: ({ id }) => `Transaction ${id} was paid out in cash`,
  },
  PAYOUT_NOT_FOUND: {
    status: 404,
    technical: ({ msisdn }) => `msisdn ${msisdn} has no terminated wallet with a balance`,
  },
});

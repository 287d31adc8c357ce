import { formatNumber } from '../../contract/format.js';
import { defineErrors } from '../../shared/errors.js';

export const paymentErrors = defineErrors({
  IDEMPOTENCY_KEY_REUSED: {
    status: 422,
    en: 'This payment was already sent with other details. Start a new one.',
    my: 'ဤငွေပေးချေမှုကို အခြားအချက်အလက်ဖြင့် ပို့ပြီးပါပြီ။ အသစ် ပြန်စပါ။',
    technical: ({ id }) => `Idempotency-Key ${id} was used for a different request`,
  },
  PAYMENT_CANCELLED: {
    status: 409,
    en: 'This payment was cancelled. Nothing was charged.',
    my: 'ဤငွေပေးချေမှုကို ပယ်ဖျက်ပြီးပါပြီ။ ငွေ မဖြတ်ပါ။',
    technical: ({ id }) => `Idempotency-Key ${id} is voided`,
  },
  PRICE_CHANGED: {
    status: 409,
    en: ({ priceMMK }) => `The price is now ${formatNumber(priceMMK)} MMK. Nothing was charged.`,
    my: ({ priceMMK }) => `စျေးနှုန်း ${formatNumber(priceMMK)} ကျပ် သို့ ပြောင်းသွားပါပြီ။ ငွေ မဖြတ်ပါ။`,
  },
});

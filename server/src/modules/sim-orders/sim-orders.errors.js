import { defineErrors } from '../../shared/errors.js';

export const simOrderErrors = defineErrors({
  SIM_ORDER_NOT_FOUND: {
    status: 404,
    en: 'We could not find this order.',
    my: 'ဤအော်ဒါကို ရှာမတွေ့ပါ။',
    technical: ({ id }) => `No SIM order has id ${id}`,
  },
  SIM_ORDER_LIMIT: {
    status: 409,
    en: ({ maxOpenOrderCount }) =>
      `You have ${maxOpenOrderCount} orders on the way. Order again once one has arrived.`,
    my: ({ maxOpenOrderCount }) =>
      `မရောက်သေးသော အော်ဒါ ${maxOpenOrderCount} ခု ရှိနေပါသည်။ တစ်ခု ရောက်ပြီးမှ ထပ်မှာပါ။`,
  },
  SIM_ORDER_SHIPPED: {
    status: 409,
    en: 'This SIM has already been sent, so the order cannot be cancelled.',
    my: 'ဆင်းမ်ကတ်ကို ပို့လိုက်ပြီး ဖြစ်သဖြင့် အော်ဒါကို ပယ်ဖျက်၍ မရတော့ပါ။',
  },
  SIM_ORDER_OPEN: {
    status: 409,
    en: 'A SIM order is still on its way. Cancel it or wait for the delivery.',
    my: 'မရောက်သေးသော ဆင်းမ်ကတ် အော်ဒါ ရှိနေပါသည်။ ပယ်ဖျက်ပါ သို့မဟုတ် ရောက်သည်အထိ စောင့်ပါ။',
  },
  SIM_ORDER_STATUS_CONFLICT: {
    status: 409,
    technical: ({ currentStatus, requestedStatus }) =>
      `status cannot change from "${currentStatus}" to "${requestedStatus}"`,
  },
});

import { defineErrors } from '../../shared/errors.js';

export const numberErrors = defineErrors({
  NUMBER_UNAVAILABLE: {
    status: 409,
    en: 'This number is no longer free. Choose another one.',
    my: 'ဤနံပါတ် မလွတ်တော့ပါ။ အခြားနံပါတ် ရွေးပါ။',
  },
  NUMBER_HOLD_LIMIT: {
    status: 409,
    en: ({ maxHoldCount }) => `You can hold ${maxHoldCount} numbers at a time. Release one first.`,
    my: ({ maxHoldCount }) => `တစ်ကြိမ်လျှင် နံပါတ် ${maxHoldCount} ခုသာ ကြိုယူနိုင်ပါသည်။ တစ်ခုကို အရင် ပြန်လွှတ်ပါ။`,
  },
  NUMBER_NOT_HELD: {
    status: 404,
    en: 'This number is not held for you any more. Reserve it again or choose another one.',
    my: 'ဤနံပါတ်ကို သင့်အတွက် ကြိုယူထားခြင်း မရှိတော့ပါ။ ထပ်မံ ကြိုယူပါ သို့မဟုတ် အခြားနံပါတ် ရွေးပါ။',
  },
  INVENTORY_NUMBER_OFF_NET: {
    status: 422,
    technical: ({ msisdn }) => `${msisdn} starts with none of ON_NET_PREFIXES`,
  },
});

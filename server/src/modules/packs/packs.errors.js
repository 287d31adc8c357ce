import { defineErrors } from '../../shared/errors.js';

export const packErrors = defineErrors({
  PACK_NOT_FOUND: {
    status: 404,
    en: 'This pack is not on sale for this number.',
    my: 'ဤပက်ကေ့ချ်ကို ဤနံပါတ်အတွက် မရောင်းပါ။',
  },
  CUSTOM_PACK_EMPTY: {
    status: 400,
    en: 'Add some data or minutes to your pack.',
    my: 'ပက်ကေ့ချ်ထဲသို့ ဒေတာ သို့မဟုတ် မိနစ် ထည့်ပါ။',
  },
  CUSTOM_PACK_STEP: {
    status: 400,
    en: ({ step }) => `Choose an amount in steps of ${step}.`,
    my: ({ step }) => `${step} စီ တိုးသော ပမာဏကို ရွေးပါ။`,
  },
});

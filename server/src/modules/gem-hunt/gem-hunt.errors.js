import { defineErrors } from '../../shared/errors.js';

export const gemHuntErrors = defineErrors({
  GEM_LEVEL_LOCKED: {
    status: 409,
    en: 'This level is locked. Each pack you buy unlocks one level.',
    my: 'ဤအဆင့် မပွင့်သေးပါ။ ပက်ကေ့ချ် တစ်ခုဝယ်တိုင်း အဆင့်တစ်ဆင့် ပွင့်ပါမည်။',
  },
  GEM_LEVEL_OUT_OF_ORDER: {
    status: 409,
    en: ({ nextLevel }) => `Find the gem of level ${nextLevel} first.`,
    my: ({ nextLevel }) => `အဆင့် ${nextLevel} ၏ ရတနာကို အရင် ရှာပါ။`,
  },
  GEM_ATTEMPT_NOT_FOUND: {
    status: 404,
    en: 'This hunt is no longer open. Start the level again.',
    my: 'ဤရှာဖွေမှု ပိတ်သွားပါပြီ။ အဆင့်ကို ပြန်စပါ။',
  },
  GEM_ATTEMPT_ENDED: {
    status: 409,
    en: 'This hunt has ended. Start the level again.',
    my: 'ဤရှာဖွေမှု ပြီးဆုံးသွားပါပြီ။ အဆင့်ကို ပြန်စပါ။',
  },
  GEM_CELL_INVALID: {
    status: 400,
    en: 'You cannot dig there. Choose another tile.',
    my: 'ထိုနေရာတွင် တူး၍ မရပါ။ အခြားအကွက် ရွေးပါ။',
  },
});

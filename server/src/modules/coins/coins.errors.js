import { defineErrors } from '../../shared/errors.js';

export const coinErrors = defineErrors({
  INSUFFICIENT_COINS: {
    status: 409,
    en: ({ requiredCoins }) =>
      `You need ${requiredCoins} coins to play. Your next free play is ready at midnight.`,
    my: ({ requiredCoins }) =>
      `ကစားရန် ဒင်္ဂါး ${requiredCoins} ပြား လိုပါသည်။ ညသန်းခေါင်တွင် အခမဲ့ တစ်ပွဲ ထပ်ရပါမည်။`,
  },
  COIN_GRANT_CLAIMED: {
    status: 409,
    en: 'You have collected today’s coins. Come back tomorrow.',
    my: 'ယနေ့အတွက် ဒင်္ဂါး ရယူပြီးပါပြီ။ မနက်ဖြန် ပြန်လာပါ။',
  },
  COIN_GRANT_LIMIT: {
    status: 409,
    en: ({ limit }) => `You have collected all ${limit} free coins. Win more in the arcade.`,
    my: ({ limit }) => `အခမဲ့ဒင်္ဂါး ${limit} ပြားလုံး ရယူပြီးပါပြီ။ ဂိမ်းကစားပြီး ထပ်ရယူနိုင်ပါသည်။`,
  },
});

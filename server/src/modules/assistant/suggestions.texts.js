import { buildOfferChip, LINKS } from './chips.js';
import { describeData, describeMoney } from './phrases.texts.js';

export const UNTRIED_FEATURES = { en: 'Also worth a try:', my: 'စမ်းကြည့်သင့်သည်များ' };

export const SPIN_CARD = {
  type: 'wheel',
  title: { en: 'Your free spin is ready', my: 'အခမဲ့ လှည့်ခွင့် ရှိပါသည်' },
  body: { en: 'Win data or minutes today', my: 'ဒေတာ သို့မဟုတ် မိနစ် ရနိုင်သည်' },
  link: LINKS.wheel.link,
};

export const FEATURE_CARDS = {
  wallet: {
    type: 'wallet',
    title: { en: 'Open your wallet', my: 'ပိုက်ဆံအိတ် ဖွင့်ပါ' },
    body: { en: 'Send money, top up any operator', my: 'ငွေလွှဲနိုင်၊ အော်ပရေတာမရွေး ငွေဖြည့်နိုင်' },
    link: LINKS.wallet.link,
  },
  protection: {
    type: 'protection',
    title: { en: 'Protect your balance', my: 'လက်ကျန်ငွေ ကာကွယ်ပါ' },
    body: { en: 'No data charges outside a pack', my: 'ပက်ကေ့ချ် ပြင်ပ ဒေတာခ မဖြတ်ပါ' },
    link: LINKS.protection.link,
  },
  family: {
    type: 'family',
    title: { en: 'Link a family number', my: 'မိသားစု နံပါတ် ချိတ်ပါ' },
    body: { en: 'See their balance and refill it', my: 'လက်ကျန် ကြည့်ပြီး ငွေဖြည့်ပေးနိုင်' },
    link: LINKS.linkedNumbers.link,
  },
  invite: {
    type: 'invite',
    title: { en: 'Invite a friend', my: 'သူငယ်ချင်း ဖိတ်ပါ' },
    body: { en: 'You both get free data', my: 'နှစ်ဦးစလုံး ဒေတာ အခမဲ့ ရမည်' },
    link: LINKS.invite.link,
  },
};

export function buildGreeting(name) {
  const suffix = name ? ` ${name}` : '';
  return {
    en: `Hello${suffix}! Ask me about your balance, data or packs.`,
    my: `မင်္ဂလာပါ${suffix}။ လက်ကျန်ငွေ၊ ဒေတာနှင့် ပက်ကေ့ချ်အကြောင်း မေးနိုင်ပါသည်။`,
  };
}

export function describeOffers(offerCount) {
  if (offerCount > 0) return { en: 'Here is what’s on for you.', my: 'သင့်အတွက် ရနိုင်သည်များ ဖြစ်ပါသည်။' };
  return {
    en: 'You have no personal offer right now. New ones come from how you use your number.',
    my: 'လောလောဆယ် သင့်အတွက် အထူးကမ်းလှမ်းချက် မရှိသေးပါ။ သုံးစွဲမှုအလိုက် အသစ်များ ရောက်လာပါမည်။',
  };
}

export function buildOfferCard(offer) {
  const { name, nameMy, priceMMK: regularPriceMMK } = offer.pack;
  const price = describeMoney(offer.priceMMK);
  const saving = describeMoney(regularPriceMMK - offer.priceMMK);
  return {
    type: 'offer',
    title: { en: `${name} for ${price.en}`, my: `${nameMy} ကို ${price.my}` },
    body: { en: `Just for you, save ${saving.en}`, my: `သင့်အတွက် ${saving.my} သက်သာ` },
    link: buildOfferChip(offer).link,
  };
}

export function buildGemHuntCard({ levels, prizeRules }) {
  const pool = describeData(prizeRules.poolMB);
  return {
    type: 'gemHunt',
    title: LINKS.gemHunt.label,
    body: {
      en: `Find ${levels.length} gems, share up to ${pool.en}`,
      my: `${levels.length} လုံး ရှာပြီး ${pool.my} အထိ ခွဲဝေယူပါ`,
    },
    link: LINKS.gemHunt.link,
  };
}

import { buildScreenLink } from '../../contract/links.js';

const buildLinkChip = (screenName, en, my, params) => ({
  label: { en, my },
  link: buildScreenLink(screenName, params),
});

/** Chips that open a screen. */
export const LINKS = {
  topup: buildLinkChip('TopUp', 'Top up', 'ငွေဖြည့်မည်'),
  packs: buildLinkChip('Packs', 'See packs', 'ပက်ကေ့ချ်များ ကြည့်မည်', { tab: 'catalog' }),
  builder: buildLinkChip('Packs', 'Build a pack', 'ပက်ကေ့ချ် ဖန်တီးမည်', { tab: 'builder' }),
  renewals: buildLinkChip('Renewals', 'Auto-renewals', 'သက်တမ်းတိုးမှုများ'),
  usage: buildLinkChip('Usage', 'My usage', 'သုံးစွဲမှု ကြည့်မည်'),
  protection: buildLinkChip('BalanceProtection', 'Balance protection', 'လက်ကျန်ငွေ ကာကွယ်မှု'),
  loan: buildLinkChip('EmergencyCredit', 'Emergency credit', 'ကြိုသုံးငွေ'),
  wallet: buildLinkChip('Wallet', 'Go to wallet', 'ပိုက်ဆံအိတ်သို့'),
  walletHistory: buildLinkChip('WalletHistory', 'Wallet history', 'ပိုက်ဆံအိတ် မှတ်တမ်း'),
  account: buildLinkChip('Account', 'Account', 'အကောင့်'),
  rewards: buildLinkChip('Rewards', 'Rewards', 'ဆုလာဘ်များ'),
  wheel: buildLinkChip('Wheel', 'Spin the wheel', 'ကံစမ်းဘီး လှည့်မည်'),
  gemHunt: buildLinkChip('GemHunt', 'Gem Hunt', 'ရတနာရှာပွဲ'),
  invite: buildLinkChip('Invite', 'Invite friends', 'သူငယ်ချင်း ဖိတ်မည်'),
  linkedNumbers: buildLinkChip('LinkedNumbers', 'Linked numbers', 'ချိတ်ထားသော နံပါတ်များ'),
  security: buildLinkChip('Security', 'Security', 'လုံခြုံရေး'),
  profile: buildLinkChip('Profile', 'Profile', 'ပရိုဖိုင်'),
  broadband: buildLinkChip('Broadband', 'Home broadband', 'အိမ်သုံး အင်တာနက်'),
  simOrders: buildLinkChip('SimOrders', 'SIM orders', 'ဆင်းမ်ကတ် အော်ဒါများ'),
  numbers: buildLinkChip('NumberSearch', 'Find a number', 'နံပါတ် ရှာမည်'),
  stores: buildLinkChip('Stores', 'Find a store', 'ဆိုင် ရှာမည်'),
  videos: buildLinkChip('Videos', 'Videos', 'ဗီဒီယိုများ'),
  music: buildLinkChip('Music', 'Music', 'တေးဂီတ'),
};

const buildQuestionChip = (topic, en, my) => ({ label: { en, my }, topic });

/** Chips that ask the assistant about a topic. */
export const QUESTIONS = {
  data: buildQuestionChip('data', 'How much data is left?', 'ဒေတာ ဘယ်လောက် ကျန်လဲ'),
  spending: buildQuestionChip('spending', 'Where did my balance go?', 'ဘေလ် ဘယ်ရောက်သွားလဲ'),
  advice: buildQuestionChip('advice', 'Which pack suits me?', 'ဘယ်ပက်ကေ့ချ် သင့်တော်လဲ'),
  offers: buildQuestionChip('offers', 'Any offers for me?', 'ပရိုမိုးရှင်း ရှိလား'),
};

export const COMMON_QUESTIONS = Object.values(QUESTIONS);

export function buildOfferChip({ id, pack }) {
  return buildLinkChip('Offer', `${pack.name} offer`, `${pack.nameMy} အထူးစျေး`, { offerId: id });
}

/** Builds a message that has only a text and chips. */
export const buildGuide = (en, my, chips) => ({ text: { en, my }, chips });

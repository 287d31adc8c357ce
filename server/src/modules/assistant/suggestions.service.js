import { getGemHuntStatus } from '../gem-hunt/progress.service.js';
import { listLinks } from '../linked-accounts/linked-accounts.service.js';
import { listOffers } from '../packs/offers.service.js';
import { getReferrerCounts } from '../referrals/referral-rewards.service.js';
import { isBalanceProtected } from '../usage/protection.service.js';
import { findUser } from '../users/users.service.js';
import { findWallet } from '../wallet/wallet.service.js';
import { getWheelStatus } from '../wheel/wheel.service.js';
import { buildOfferChip, COMMON_QUESTIONS, LINKS, QUESTIONS } from './chips.js';
import * as texts from './suggestions.texts.js';

const MAX_UNTRIED_FEATURE_COUNT = 2;

/** Resolves to whether the actor uses each feature of FEATURE_CARDS, in order of priority. */
const USAGE_CHECKS = {
  wallet: async (context, actor) => Boolean(await findWallet(context, actor.subscriptionId)),
  protection: (context, actor) => isBalanceProtected(context, actor.subscriptionId),
  family: async (context, actor) => (await listLinks(context, actor)).length > 0,
  invite: async (context, actor) =>
    (await getReferrerCounts(context, actor.subscriptionId)).friendCount > 0,
};

async function listUntriedFeatureCards(context, actor) {
  const checks = Object.entries(USAGE_CHECKS);
  const isUsed = await Promise.all(checks.map(([, checkUsage]) => checkUsage(context, actor)));
  return checks
    .filter((_, index) => !isUsed[index])
    .slice(0, MAX_UNTRIED_FEATURE_COUNT)
    .map(([feature]) => texts.FEATURE_CARDS[feature]);
}

async function getPromotions(context, { subscriptionId }) {
  const [offers, wheel, gemHunt] = await Promise.all([
    listOffers(context, subscriptionId),
    getWheelStatus(context, subscriptionId),
    getGemHuntStatus(context, subscriptionId),
  ]);
  const cards = [
    ...offers.map(texts.buildOfferCard),
    wheel.canSpin && texts.SPIN_CARD,
    gemHunt.gemsFound < gemHunt.levels.length && texts.buildGemHuntCard(gemHunt),
  ];
  return { cards: cards.filter(Boolean), offerChips: offers.map(buildOfferChip) };
}

export async function answerOffers(context, { actor }) {
  const { cards, offerChips } = await getPromotions(context, actor);
  return {
    text: texts.describeOffers(offerChips.length),
    cards,
    chips: [...offerChips, LINKS.packs, QUESTIONS.advice],
  };
}

/** Resolves to the opening messages: current promotions, then features that the actor has not tried. */
export async function listOpeningMessages(context, actor) {
  const [user, promotions, featureCards] = await Promise.all([
    findUser(context, actor.subscriptionId),
    getPromotions(context, actor),
    listUntriedFeatureCards(context, actor),
  ]);
  const chips = [...promotions.offerChips.slice(0, 1), ...COMMON_QUESTIONS];
  const greeting = { text: texts.buildGreeting(user.name), cards: promotions.cards };
  if (featureCards.length === 0) return [{ ...greeting, chips }];
  return [greeting, { text: texts.UNTRIED_FEATURES, cards: featureCards, chips }];
}

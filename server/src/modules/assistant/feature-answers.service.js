import { getPackAdvice } from '../advice/advice.service.js';
import { getCoinStatus } from '../coins/coins.service.js';
import { getGemHuntStatus } from '../gem-hunt/progress.service.js';
import { getAccountBalance } from '../ledger/ledger.service.js';
import { getLoanStatus } from '../loans/loans.service.js';
import { listRenewals } from '../renewals/renewals.service.js';
import { getVipStatus } from '../vip/vip.service.js';
import { findWallet } from '../wallet/wallet.service.js';
import { getWheelStatus } from '../wheel/wheel.service.js';
import { LINKS, QUESTIONS } from './chips.js';
import * as texts from './feature-answers.texts.js';

/** Only answerAdvice reads the selected number; the rest read the actor's own account. */

export async function answerAdvice(context, { subscription }) {
  const advice = await getPackAdvice(context, subscription);
  const chips = [LINKS.packs, LINKS.builder, QUESTIONS.offers];
  if (!advice?.recommendation) return { text: texts.NO_ADVICE, chips };

  const { pack, priceMMK } = advice.recommendation;
  return {
    text: texts.describeAdvice(advice.dailyUsage, pack),
    facts: texts.listPackFacts({ ...pack, priceMMK }),
    chips,
  };
}

export async function answerRenewals(context, { actor }) {
  const renewals = await listRenewals(context, actor.subscriptionId);
  const activeRenewals = renewals.filter(({ skipReason }) => !skipReason);
  return {
    text: texts.describeRenewals(activeRenewals.length),
    facts: activeRenewals.map((renewal) => texts.buildRenewalFact(renewal, context.clock.now())),
    chips: [LINKS.renewals, LINKS.packs],
  };
}

export async function answerLoan(context, { actor }) {
  const status = await getLoanStatus(context, actor.subscriptionId);
  return {
    text: texts.describeLoan(status, context.clock.now()),
    chips: [LINKS.loan, LINKS.topup],
  };
}

export async function answerWallet(context, { actor }) {
  const wallet = await findWallet(context, actor.subscriptionId);
  const text = wallet
    ? texts.describeWalletBalance(await getAccountBalance(context, wallet.id))
    : texts.NO_WALLET;
  return { text, chips: [LINKS.wallet] };
}

export async function answerVip(context, { actor }) {
  const status = await getVipStatus(context, actor.subscriptionId);
  const nextTier = status.tiers.find(({ thresholdMMK }) => thresholdMMK > status.spentMMK);
  return {
    text: texts.describeVipTier(status.tier),
    facts: texts.listVipFacts(status, nextTier),
    chips: [LINKS.rewards],
  };
}

export async function answerGames(context, { actor }) {
  const [wheel, gemHunt, coins] = await Promise.all([
    getWheelStatus(context, actor.subscriptionId),
    getGemHuntStatus(context, actor.subscriptionId),
    getCoinStatus(context, actor.subscriptionId),
  ]);
  return {
    text: texts.describeGames(wheel, gemHunt),
    facts: [texts.buildCoinFact(coins.balance)],
    chips: [LINKS.wheel, LINKS.gemHunt, LINKS.rewards],
  };
}

export function answerNumber(context, { actor }) {
  return { text: texts.describeOwnNumber(actor.msisdn), chips: [LINKS.profile] };
}

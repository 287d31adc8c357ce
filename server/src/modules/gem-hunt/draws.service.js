import { runTransaction } from '../../shared/db/database.js';
import { enqueueJob } from '../../shared/jobs/queue.js';
import { buildInternalPayment, executePayment } from '../payments/payments.service.js';
import { awardPrize } from '../prizes/prizes.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import { getCampaignId, PRIZE_RULES, splitPrizePool } from './campaigns.js';
import * as repository from './draws.repository.js';
import { buildWinnerSms } from './gem-hunt.texts.js';

const PRIZE_SOURCE = {
  subtype: 'gemHunt',
  name: 'Gem Hunt prize',
  nameMy: 'ရတနာရှာပွဲဆု',
  screenName: 'GemHunt',
};

/** Resolves to the finisher count and the share that a draw would pay now. */
export async function getDrawForecast(context, campaignId) {
  const finisherCount = await repository.countFinishers(context.db, campaignId);
  return { finisherCount, shareMB: splitPrizePool(finisherCount).shareMB };
}

export async function findDrawResult(context, entry) {
  const draw = await repository.selectDraw(context.db, entry.campaignId);
  return draw ? { ...draw, isWinner: await repository.isWinner(context.db, entry) } : null;
}

function drawWinners(context, campaignId) {
  return runTransaction(context, async (context) => {
    const finisherCount = await repository.countFinishers(context.db, campaignId);
    const split = splitPrizePool(finisherCount);
    const draw = { campaignId, finisherCount, ...split, drawnAt: context.clock.now() };
    if (!(await repository.insertDraw(context.db, draw))) return;

    await repository.insertRandomWinners(context.db, campaignId, split.winnerCount);
    await enqueueJob(context, 'payGemHuntWinners', { campaignId });
  });
}

/** Draws each ended campaign once, including any that ended while the worker was down. */
export async function drawGemHuntWinners(context) {
  const currentCampaignId = getCampaignId(context.clock.now());
  const campaigns = await repository.selectUndrawnCampaigns(context.db, currentCampaignId);
  for (const { campaignId } of campaigns) await drawWinners(context, campaignId);
}

function payWinner(context, winner, prize) {
  const { subscriptionId, campaignId } = winner;
  const payment = buildInternalPayment(subscriptionId, `gem-hunt:${campaignId}`);
  return executePayment(context, payment, {
    async perform(context) {
      const { msisdn } = await getSubscription(context, subscriptionId);
      await repository.markWinnerPaid(context.db, winner, context.clock.now());
      await queueSubscriberSms(context, subscriptionId, buildWinnerSms(prize));
      const recipient = { subscriptionId, msisdn, transactionId: payment.id };
      return awardPrize(context, recipient, PRIZE_SOURCE, prize);
    },
  });
}

/** Pays each winner in a transaction of its own, so that a retry continues where it stopped. */
export async function payGemHuntWinners(context, { campaignId }) {
  const { shareMB } = await repository.selectDraw(context.db, campaignId);
  const { validityDays } = PRIZE_RULES;
  const prize = { id: `gem-hunt-${campaignId}`, dataMB: shareMB, voiceMin: 0, validityDays };
  for (const winner of await repository.selectUnpaidWinners(context.db, campaignId)) {
    await payWinner(context, winner, prize);
  }
}

import { buildScreenLink } from '../../contract/links.js';
import { getStartOfMonth } from '../../contract/myanmar-month.js';
import { runTransaction } from '../../shared/db/database.js';
import { enqueueJob } from '../../shared/jobs/queue.js';
import { grantBucket } from '../balances/buckets.service.js';
import { addInboxEntry } from '../inbox/inbox.service.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import * as repository from './referrals.repository.js';
import { REFERRAL_TERMS } from './referrals.terms.js';
import { REWARD_BUCKET_NAMES, buildRewardTexts } from './referrals.texts.js';

const isQualified = (referral) => referral.spentMMK >= REFERRAL_TERMS.requiredSpendingMMK;

/** A job grants the reward, so that a payment never waits for the referrer's row lock. */
export async function queueRewardIfQualified(context, referral) {
  if (!isQualified(referral)) return;
  await enqueueJob(context, 'rewardReferral', { referralId: referral.id });
}

export async function countRefereeSpending(context, spending) {
  for (const referral of await repository.addRefereeSpending(context.db, spending)) {
    await queueRewardIfQualified(context, referral);
  }
}

/** Resolves to `{friendCount, rewardCount, monthRewardCount}`. */
export function getReferrerCounts(context, referrerId) {
  const monthStart = getStartOfMonth(context.clock.now());
  return repository.selectReferrerCounts(context.db, { referrerId, monthStart });
}

/** Resolves to false, and grants nothing, if the subscription has ended. */
async function grantReward(context, subscriptionId, referralId) {
  const { terminatedAt } = await getSubscription(context, subscriptionId);
  if (terminatedAt) return false;

  await grantBucket(
    context,
    { subscriptionId },
    {
      ...REWARD_BUCKET_NAMES,
      dataMB: REFERRAL_TERMS.rewardDataMB,
      validityDays: REFERRAL_TERMS.rewardValidityDays,
    },
  );
  await addInboxEntry(context, {
    subscriptionId,
    type: 'prize',
    uniqueKey: `referral:${referralId}`,
    link: buildScreenLink('Invite'),
    ...buildRewardTexts(REFERRAL_TERMS),
  });
  return true;
}

async function grantReferrerReward(context, { id, referrerId }) {
  await repository.lockCode(context.db, referrerId);
  const { monthRewardCount } = await getReferrerCounts(context, referrerId);
  if (monthRewardCount >= REFERRAL_TERMS.maxRewardsPerMonth) return false;
  return grantReward(context, referrerId, id);
}

/** Rewards a qualified referral once. The referrer's monthly limit does not affect the referee. */
export function rewardReferral(context, { referralId }) {
  return runTransaction(context, async (context) => {
    const referral = await repository.lockPendingReferral(context.db, referralId);
    if (!referral || !isQualified(referral)) return;

    const isReferrerRewarded = await grantReferrerReward(context, referral);
    await grantReward(context, referral.refereeId, referralId);
    await repository.updateReferral(context.db, referralId, {
      rewardedAt: context.clock.now(),
      isReferrerRewarded,
    });
  });
}

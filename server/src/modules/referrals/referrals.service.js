import { formatMsisdn } from '../../contract/format.js';
import { addDays, getStartOfDay } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { buildPage } from '../../shared/http/paging.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';
import { listSpendingDays, sumSpending } from '../vip/spending.service.js';
import { findOrCreateCode, getCodeOwnerId } from './referral-codes.service.js';
import { getReferrerCounts, queueRewardIfQualified } from './referral-rewards.service.js';
import { referralErrors } from './referrals.errors.js';
import * as repository from './referrals.repository.js';
import { REFERRAL_TERMS } from './referrals.terms.js';

const { entryWindowDays, rewardDataMB } = REFERRAL_TERMS;

const getStatus = (referral) => (referral.rewardedAt ? 'rewarded' : 'pending');

/** Returns the end of the time to enter a friend's code, or null once it has passed. */
function findEntryDeadline(context, firstSignInAt) {
  const deadline = addDays(firstSignInAt, entryWindowDays);
  return context.clock.now() < deadline ? deadline : null;
}

export async function getReferralSummary(context, subscriptionId) {
  const [{ code, firstSignInAt }, ownReferral, counts] = await Promise.all([
    findOrCreateCode(context, subscriptionId),
    repository.selectReferralByReferee(context.db, subscriptionId),
    getReferrerCounts(context, subscriptionId),
  ]);
  return {
    code,
    terms: REFERRAL_TERMS,
    friendCount: counts.friendCount,
    earnedDataMB: counts.rewardCount * rewardDataMB,
    monthRewardCount: counts.monthRewardCount,
    entryDeadline: ownReferral ? null : findEntryDeadline(context, firstSignInAt),
    ownReferral: ownReferral
      ? { status: getStatus(ownReferral), spentMMK: ownReferral.spentMMK }
      : null,
  };
}

async function createReferral(context, { referrerId, refereeId }) {
  const { firstSignInAt } = await findOrCreateCode(context, refereeId);
  if (!findEntryDeadline(context, firstSignInAt)) {
    throw referralErrors.REFERRAL_ENTRY_CLOSED({ entryWindowDays });
  }
  const days = await listSpendingDays(context, refereeId);
  const spentMMK = sumSpending(days.filter((day) => day.dayStart >= getStartOfDay(firstSignInAt)));
  const createdAt = context.clock.now();
  const values = { referrerId, refereeId, spentMMK, createdAt };
  const referral = await repository.insertReferral(context.db, values);
  if (!referral) return repository.selectReferralByReferee(context.db, refereeId);

  await queueRewardIfQualified(context, referral);
  return referral;
}

/** Entering the same code again succeeds and changes nothing, so a lost response is harmless. */
export function enterReferralCode(context, refereeId, code) {
  return runTransaction(context, async (context) => {
    const referrerId = await getCodeOwnerId(context, code);
    if (referrerId === refereeId) throw referralErrors.REFERRAL_CODE_OWN();

    const referral =
      (await repository.selectReferralByReferee(context.db, refereeId)) ??
      (await createReferral(context, { referrerId, refereeId }));
    if (referral.referrerId !== referrerId) throw referralErrors.REFERRAL_ALREADY_ENTERED();
  });
}

/** A code can be shared in public, so its owner sees only the end of a referee's number. */
function maskMsisdn(msisdn) {
  const [prefix, ...groups] = formatMsisdn(msisdn).split(' ');
  const hiddenGroups = groups.slice(0, -1).map((group) => '•'.repeat(group.length));
  return [prefix, ...hiddenGroups, groups.at(-1)].join(' ');
}

async function presentReferral(context, referral) {
  const { msisdn } = await getSubscription(context, referral.refereeId);
  return {
    id: referral.id,
    refereeMsisdn: maskMsisdn(msisdn),
    status: getStatus(referral),
    earnedDataMB: referral.isReferrerRewarded ? rewardDataMB : 0,
    createdAt: referral.createdAt,
  };
}

export async function listReferrals(context, referrerId, cursor) {
  const rows = await repository.selectReferralPage(context.db, { referrerId, cursor });
  const page = buildPage(rows, (referral) => presentReferral(context, referral));
  return { ...page, items: await Promise.all(page.items) };
}

import { toMyanmarMonth } from '../../contract/myanmar-month.js';
import { addDays } from '../../contract/myanmar-time.js';
import { generateCode } from '../../shared/secrets.js';
import { getVipTier } from '../vip/vip.service.js';
import { isTierAtLeast } from '../vip/vip.tiers.js';
import { rewardErrors } from './rewards.errors.js';
import * as repository from './rewards.repository.js';

const CLAIM_CODE_LENGTH = 8;
const CLAIM_VALIDITY_DAYS = 30;
const EXPIRED_CLAIM_RETENTION_DAYS = 90;

function getClaimStatus({ redeemedAt, expiresAt }, now) {
  if (redeemedAt) return 'redeemed';
  return expiresAt <= now ? 'expired' : 'active';
}

function presentClaim(context, claim) {
  const { subscriptionId, ...fields } = claim;
  return { ...fields, status: getClaimStatus(claim, context.clock.now()) };
}

/** Newest first. */
export async function listClaims(context, subscriptionId) {
  const claims = await repository.selectClaimsBySubscription(context.db, { subscriptionId });
  return claims.map((claim) => presentClaim(context, claim));
}

async function getClaimableReward(context, subscriptionId, rewardId) {
  const reward = await repository.selectActiveReward(context.db, rewardId);
  if (!reward) throw rewardErrors.REWARD_NOT_FOUND();

  const { tierRequired } = reward;
  if (!isTierAtLeast(await getVipTier(context, subscriptionId), tierRequired)) {
    throw rewardErrors.REWARD_TIER_TOO_LOW({ tierRequired });
  }
  return reward;
}

/** Resolves to this month's claim of the reward, so a repeated request gets the same code. */
export async function claimReward(context, subscriptionId, rewardId) {
  const claimedAt = context.clock.now();
  const claimKey = { subscriptionId, rewardId, month: toMyanmarMonth(claimedAt) };

  let claim = await repository.selectMonthClaim(context.db, claimKey);
  // A further round replaces a random code that already exists.
  while (!claim) {
    const { discountPercent } = await getClaimableReward(context, subscriptionId, rewardId);
    await repository.insertClaim(context.db, {
      ...claimKey,
      code: generateCode(CLAIM_CODE_LENGTH),
      discountPercent,
      claimedAt,
      expiresAt: addDays(claimedAt, CLAIM_VALIDITY_DAYS),
    });
    claim = await repository.selectMonthClaim(context.db, claimKey);
  }
  return presentClaim(context, claim);
}

export async function redeemClaim(context, code) {
  const claim = await repository.selectClaimByCode(context.db, code);
  if (!claim) throw rewardErrors.CLAIM_NOT_FOUND();

  const now = context.clock.now();
  if (getClaimStatus(claim, now) === 'expired') {
    throw rewardErrors.CLAIM_EXPIRED({ expiresAt: claim.expiresAt });
  }
  if (!(await repository.markClaimRedeemed(context.db, claim.id, now))) {
    const { redeemedAt } = await repository.selectClaimByCode(context.db, code);
    throw rewardErrors.CLAIM_REDEEMED({ redeemedAt });
  }
  return presentClaim(context, { ...claim, redeemedAt: now });
}

export function pruneRewardClaims(context) {
  const cutoffTime = addDays(context.clock.now(), -EXPIRED_CLAIM_RETENTION_DAYS);
  return repository.deleteClaimsExpiredBy(context.db, cutoffTime);
}

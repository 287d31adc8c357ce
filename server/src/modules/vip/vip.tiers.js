export const SPENDING_WINDOW_DAYS = 90;

/** In ascending order. */
export const VIP_TIERS = [
  { tier: 'none', thresholdMMK: 0 },
  { tier: 'silver', thresholdMMK: 30_000 },
  { tier: 'gold', thresholdMMK: 90_000 },
  { tier: 'platinum', thresholdMMK: 200_000 },
];

export const TIER_NAMES = VIP_TIERS.map(({ tier }) => tier);

export function getTierForSpending(spentMMK) {
  return VIP_TIERS.findLast(({ thresholdMMK }) => spentMMK >= thresholdMMK) ?? VIP_TIERS[0];
}

export function isTierAtLeast(tier, requiredTier) {
  return TIER_NAMES.indexOf(tier) >= TIER_NAMES.indexOf(requiredTier);
}

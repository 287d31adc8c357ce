/** The coins that `score` earns before the daily limit. `game` is an item of `GET /games/arcade`. */
export function calculateRewardCoins({ pointsPerCoin, maxRewardCoins }, score) {
  return Math.min(maxRewardCoins, Math.floor(score / pointsPerCoin));
}

const FULL_TURN = 360;
const STOPPING_TURN_COUNT = 4;
const MIN_REPEATED_ODDS_PERCENT = 10;

/** Lists the segments' prizes clockwise from the top, rarest first. A frequent prize has two. */
export function listSegments(odds) {
  const sortedOdds = [...odds].sort((left, right) => left.oddsPercent - right.oddsPercent);
  const frequentOdds = sortedOdds.filter((entry) => entry.oddsPercent >= MIN_REPEATED_ODDS_PERCENT);
  return [...sortedOdds, ...frequentOdds].map((entry) => entry.prize);
}

export const getSegmentAngle = (segments, index) => (index * FULL_TURN) / segments.length;

/** Returns the clockwise rotation, some turns after `currentAngle`, that puts `prizeId` on top. */
export function getStopAngle(segments, prizeId, currentAngle) {
  const index = segments.findIndex((prize) => prize.id === prizeId);
  const turnCount = Math.ceil(currentAngle / FULL_TURN) + STOPPING_TURN_COUNT;
  return turnCount * FULL_TURN - getSegmentAngle(segments, index);
}

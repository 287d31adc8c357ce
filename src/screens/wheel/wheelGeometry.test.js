import * as fc from 'fast-check';
import { getSegmentAngle, getStopAngle, listSegments } from './wheelGeometry';

const ODDS = [40, 35, 15, 9, 1].map((oddsPercent) => ({
  oddsPercent,
  prize: { id: `prize-${oddsPercent}` },
}));
const SEGMENTS = listSegments(ODDS);

test('a prize with odds of 10% or more has two segments', () => {
  const segmentCounts = ODDS.map(
    ({ prize }) => SEGMENTS.filter((segment) => segment === prize).length,
  );

  expect(segmentCounts).toEqual([2, 2, 2, 1, 1]);
});

test('from any angle, the wheel turns forwards and stops with the prize on top', () => {
  const property = fc.property(fc.constantFrom(...SEGMENTS), fc.nat(100_000), (prize, angle) => {
    const stopAngle = getStopAngle(SEGMENTS, prize.id, angle);
    const topPrize = SEGMENTS.find(
      (_, index) => (stopAngle + getSegmentAngle(SEGMENTS, index)) % 360 === 0,
    );

    expect(stopAngle).toBeGreaterThan(angle);
    expect(topPrize).toBe(prize);
  });

  fc.assert(property, { seed: 1 });
});

import fc from 'fast-check';
import { rateRecord, RATES_MMK } from '../src/modules/usage/rating.js';

const FIELDS = Object.keys(RATES_MMK);
const amounts = { dataMB: fc.nat(500), voiceMin: fc.nat(50), sms: fc.nat(50) };
const timeArbitrary = fc.nat(10).map((time) => new Date(time));

const accountArbitrary = fc.record({
  mainMMK: fc.nat(3000),
  isMainExpired: fc.boolean(),
  isProtected: fc.boolean(),
  buckets: fc.array(fc.record({ ...amounts, startsAt: timeArbitrary, expiresAt: timeArbitrary })),
});
const recordArbitrary = fc.record({ ...amounts, occurredAt: timeArbitrary });

const sumBuckets = ({ buckets }, field) => buckets.reduce((sum, bucket) => sum + bucket[field], 0);

/** Calls `assertRating({before, after, record, rating})` for generated accounts and records. */
function checkRatings(assertRating) {
  const property = fc.property(accountArbitrary, recordArbitrary, (before, record) => {
    const after = { ...before, buckets: before.buckets.map((bucket) => ({ ...bucket })) };
    assertRating({ before, after, record, rating: rateRecord(after, record) });
  });
  fc.assert(property, { seed: 1 });
}

test('every used unit is drained from a bucket, charged or unpaid', () => {
  checkRatings(({ before, after, record, rating }) => {
    for (const field of FIELDS) {
      const drainedCount = sumBuckets(before, field) - sumBuckets(after, field);
      expect(drainedCount + rating.charged[field] + rating.unpaid[field]).toBe(record[field]);
    }
  });
});

test('the main balance falls by the price of the charged units', () => {
  checkRatings(({ before, after, rating }) => {
    const priceMMK = FIELDS.reduce(
      (sum, field) => sum + rating.charged[field] * RATES_MMK[field],
      0,
    );
    expect(before.mainMMK - after.mainMMK).toBe(priceMMK);
  });
});

test('no balance becomes negative', () => {
  checkRatings(({ after }) => {
    const bucketAmounts = after.buckets.flatMap((bucket) => FIELDS.map((field) => bucket[field]));
    expect(Math.min(after.mainMMK, ...bucketAmounts)).toBeGreaterThanOrEqual(0);
  });
});

import fc from 'fast-check';
import { addDays } from '../src/contract/myanmar-time.js';
import { forecastDataEnd } from '../src/modules/advice/data-forecast.js';
import { findBestFit, projectUsage } from '../src/modules/advice/pack-fit.js';
import { buildCustomPack } from '../src/modules/packs/custom-packs.service.js';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 150 };

const profileArbitrary = fc.record({
  dayCount: fc.integer({ min: 7, max: 30 }),
  dataMB: fc.oneof(fc.nat(300), fc.nat(30_000), fc.nat(150_000)),
  voiceMin: fc.oneof(fc.nat(3), fc.nat(400), fc.nat(5000)),
});

const catalogArbitrary = fc.array(
  fc.record({
    dataMB: fc.nat(60_000),
    voiceMin: fc.nat(1500),
    validityDays: fc.integer({ min: 1, max: 60 }),
    priceMMK: fc.integer({ min: 100, max: 40_000 }),
  }),
  { maxLength: 15 },
);

function listEveryCustomPack() {
  const packs = [];
  for (const validityDays of [7, 15, 30]) {
    for (let dataMB = 0; dataMB <= 30_000; dataMB += 100) {
      for (let voiceMin = dataMB === 0 ? 10 : 0; voiceMin <= 1000; voiceMin += 10) {
        packs.push(buildCustomPack({ dataMB, voiceMin, validityDays }));
      }
    }
  }
  return packs;
}

function isCovering(pack, profile) {
  const usage = projectUsage(profile, pack.validityDays);
  return pack.dataMB >= usage.dataMB && pack.voiceMin >= usage.voiceMin;
}

const getPricePerDay = (pack) => (pack ? pack.priceMMK / pack.validityDays : Infinity);

describe('the best fit', () => {
  test('covers the usage', () => {
    fc.assert(
      fc.property(catalogArbitrary, profileArbitrary, (catalog, profile) => {
        const pack = findBestFit(catalog, profile);
        fc.pre(pack !== undefined);

        expect(isCovering(pack, profile)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('costs no more per day than any catalog or custom pack that covers the usage', () => {
    const customPacks = listEveryCustomPack();
    fc.assert(
      fc.property(catalogArbitrary, profileArbitrary, (catalog, profile) => {
        const bestPricePerDay = getPricePerDay(findBestFit(catalog, profile));

        const cheaperPack = catalog
          .concat(customPacks)
          .find((pack) => getPricePerDay(pack) < bestPricePerDay && isCovering(pack, profile));

        expect(cheaperPack).toBeUndefined();
      }),
      { ...PROPERTY_OPTIONS, numRuns: 40 },
    );
  });

  test('is the catalog pack when a custom pack costs the same', () => {
    const catalogPack = { id: 'a', dataMB: 7000, voiceMin: 0, validityDays: 7, priceMMK: 3500 };

    const pack = findBestFit([catalogPack], { dayCount: 10, dataMB: 10_000, voiceMin: 0 });

    expect(pack).toBe(catalogPack);
  });
});

describe('the end of data', () => {
  const now = new Date('2027-01-11T03:00:00Z');
  const buildBucket = ([dataMB, daysLeft]) => ({ dataMB, expiresAt: addDays(now, daysLeft) });

  test.each([
    ['follows usage when the data runs out first', [[1000, 7]], 500, 2, 'usage'],
    ['is the expiry when data is left over', [[5000, 7]], 500, 7, 'expiry'],
    ['is the expiry without any data usage', [[100, 7]], 0, 7, 'expiry'],
    [
      'ignores the part of a bucket that expires unused',
      [
        [5000, 1],
        [1000, 30],
      ],
      500,
      3,
      'usage',
    ],
    [
      'ignores a bucket without data',
      [
        [500, 7],
        [0, 30],
      ],
      500,
      1,
      'usage',
    ],
  ])('%s', (_, bucketRows, dailyDataMB, expectedDayCount, cause) => {
    const forecast = forecastDataEnd(bucketRows.map(buildBucket), dailyDataMB, now);

    expect(forecast).toEqual({ endsAt: addDays(now, expectedDayCount), cause });
  });

  test('is null without data', () => {
    expect(forecastDataEnd([], 500, now)).toBeNull();
  });
});

import { expect, test } from '@jest/globals';
import { getDistanceKm, getEnclosingRegion } from './geography';

const YANGON = { lat: 16.8, lng: 96.15 };
const MANDALAY = { lat: 21.98, lng: 96.08 };

test('Mandalay is 576 km from Yangon', () => {
  expect(getDistanceKm(YANGON, MANDALAY)).toBeCloseTo(576, 0);
});

test('a degree of longitude at 60 degrees north is half of one at the equator', () => {
  expect(getDistanceKm({ lat: 60, lng: 0 }, { lat: 60, lng: 1 })).toBeCloseTo(111.19 / 2, 1);
});

test('the region of two points is centred between them and wider than they are apart', () => {
  const region = getEnclosingRegion([YANGON, MANDALAY]);

  expect(region.latitude).toBeCloseTo(19.39);
  expect(region.latitudeDelta).toBeGreaterThan(MANDALAY.lat - YANGON.lat);
});

test('the region of one point has a size', () => {
  expect(getEnclosingRegion([YANGON]).longitudeDelta).toBeGreaterThan(0);
});

import { buildSliderStops, findStopIndex } from './sliderStops';

describe('buildSliderStops', () => {
  const stops = buildSliderStops({ max: 30_000, step: 100 });

  test('spans the whole range', () => {
    expect([stops[0], stops.at(-1)]).toEqual([0, 30_000]);
  });

  test('widens from single steps to strides of ten', () => {
    expect(stops.slice(19, 22)).toEqual([1900, 2000, 2500]);
    expect(stops.slice(-2)).toEqual([29_000, 30_000]);
  });

  test('ends at a maximum that no stride reaches', () => {
    expect(buildSliderStops({ max: 230, step: 10 }).slice(-2)).toEqual([200, 230]);
  });
});

test('findStopIndex places an amount between two stops at the lower one', () => {
  expect(findStopIndex([0, 2000, 2500], 2400)).toBe(1);
});

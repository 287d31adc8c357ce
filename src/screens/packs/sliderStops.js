const STRIDES = [
  { belowStepCount: 20, stride: 1 },
  { belowStepCount: 100, stride: 5 },
  { belowStepCount: Infinity, stride: 10 },
];

/** Lists the amounts at which a slider stops. They widen, so that small amounts are easy to set. */
export function buildSliderStops({ max, step }) {
  const stops = [];
  let stepCount = 0;
  while (stepCount * step < max) {
    stops.push(stepCount * step);
    stepCount += STRIDES.find(({ belowStepCount }) => stepCount < belowStepCount).stride;
  }
  return [...stops, max];
}

/** Returns the index of the last stop that is not above `value`. */
export function findStopIndex(stops, value) {
  return stops.filter((stop) => stop <= value).length - 1;
}

import { addMilliseconds } from '../../src/contract/myanmar-time.js';

export function createManualClock(startTime) {
  let currentTime = new Date(startTime);
  return {
    now: () => currentTime,
    set(time) {
      currentTime = new Date(time);
    },
    advance(durationMs) {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
  };
}

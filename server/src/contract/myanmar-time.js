export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MYANMAR_OFFSET_MS = 6 * HOUR_MS + 30 * MINUTE_MS;

/** Returns a Date whose UTC fields read as the wall clock in Myanmar at `time`. */
export function toMyanmarWallClock(time) {
  return new Date(new Date(time).getTime() + MYANMAR_OFFSET_MS);
}

/** Returns the calendar day in Myanmar as `YYYY-MM-DD`. */
export function toMyanmarDate(time) {
  return toMyanmarWallClock(time).toISOString().slice(0, 10);
}

/** Returns the instant at which the Myanmar calendar day `date` (`YYYY-MM-DD`) starts. */
export function parseMyanmarDate(date) {
  return new Date(Date.parse(date) - MYANMAR_OFFSET_MS);
}

export function getStartOfDay(time) {
  return parseMyanmarDate(toMyanmarDate(time));
}

export function getStartOfNextDay(time) {
  return addDays(getStartOfDay(time), 1);
}

export function addMilliseconds(time, durationMs) {
  return new Date(new Date(time).getTime() + durationMs);
}

export function addDays(time, dayCount) {
  return addMilliseconds(time, dayCount * DAY_MS);
}

export function getSecondsUntil(endTime, now) {
  return Math.max(0, Math.ceil((new Date(endTime) - new Date(now)) / SECOND_MS));
}

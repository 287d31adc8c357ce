import { toMyanmarWallClock } from './myanmar-time.js';

/** In the order of `Date.prototype.getUTCDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/**
 * Tells whether a store is open at `now`, in Myanmar time. `dayOffset` counts the days from today
 * to its next opening.
 * @param {{hours: string, closedDays: string[]}} store `hours` is `HH:MM-HH:MM` within one day, and
 *   at least one weekday is not in `closedDays`.
 * @returns {{isOpen: true} | {isOpen: false, dayOffset: number, weekday: string}}
 */
export function getOpeningStatus({ hours, closedDays }, now) {
  const [opensAt, closesAt] = hours.split('-');
  const wallClock = toMyanmarWallClock(now);
  const time = wallClock.toISOString().slice(11, 16);
  const getWeekday = (dayOffset) => WEEKDAYS[(wallClock.getUTCDay() + dayOffset) % WEEKDAYS.length];
  const isOpenDay = (dayOffset) => !closedDays.includes(getWeekday(dayOffset));

  if (isOpenDay(0) && opensAt <= time && time < closesAt) return { isOpen: true };

  let dayOffset = time < opensAt ? 0 : 1;
  while (!isOpenDay(dayOffset)) dayOffset += 1;
  return { isOpen: false, dayOffset, weekday: getWeekday(dayOffset) };
}

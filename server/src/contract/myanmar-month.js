import { parseMyanmarDate, toMyanmarDate } from './myanmar-time.js';

/** Returns the calendar month in Myanmar as `YYYY-MM`. */
export const toMyanmarMonth = (time) => toMyanmarDate(time).slice(0, 7);

export const getStartOfMonth = (time) => parseMyanmarDate(`${toMyanmarMonth(time)}-01`);

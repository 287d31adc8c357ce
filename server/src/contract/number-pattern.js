import { toAsciiDigits } from './digits.js';

export const NUMBER_MATCH_TYPES = ['ending', 'beginning', 'containing'];

const BLANK_OR_DASH = /[\s\p{Cf}\p{Pd}]/gu;
const DIALING_PREFIX = /^(\+959|09?)/;

/** Returns the digits after `09` of an E.164 number, which a search pattern is compared with. */
export const getSubscriberDigits = (msisdn) => msisdn.slice('+959'.length);

/**
 * Normalizes a typed search pattern. A beginning may include the dialing prefix. Any other
 * character, such as `%` or `_`, stays and so matches no number.
 */
export function normalizeNumberPattern(matchType, text) {
  const pattern = toAsciiDigits(text).replace(BLANK_OR_DASH, '');
  return matchType === 'beginning' ? pattern.replace(DIALING_PREFIX, '') : pattern;
}

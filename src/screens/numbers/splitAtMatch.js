import { formatMsisdn, getSubscriberDigits } from '../../lib/contract';

const DIALING_PREFIX_DIGIT_COUNT = '09'.length;

/** Splits the displayed form of `msisdn` into the texts before, of and after a normalized pattern. */
export function splitAtMatch(msisdn, { matchType, pattern }) {
  const text = formatMsisdn(msisdn);
  const digits = getSubscriberDigits(msisdn);
  const matchIndex = matchType === 'ending' ? digits.lastIndexOf(pattern) : digits.indexOf(pattern);
  if (pattern === '' || matchIndex < 0) return [text, '', ''];

  const digitIndexes = [...text]
    .flatMap((character, index) => (character === ' ' ? [] : [index]))
    .slice(DIALING_PREFIX_DIGIT_COUNT);
  const startIndex = digitIndexes[matchIndex];
  const endIndex = digitIndexes[matchIndex + pattern.length - 1] + 1;
  return [text.slice(0, startIndex), text.slice(startIndex, endIndex), text.slice(endIndex)];
}

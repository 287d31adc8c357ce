const MYANMAR_ZERO_CODE_POINT = 0x1040;
const MYANMAR_DIGIT = /[\u1040-\u1049]/g;
const MYANMAR_LETTER_WA = /\u101d/g;
const BLANK_OR_INVISIBLE = /[\s\p{Cf}]/gu;
const DIGIT_SEPARATOR = /[\p{Pd}\u2212.,()/'_\u104a]/gu;
const PLAIN_INTEGER = /^\d+$/;
const GROUPED_INTEGER = /^\d{1,3}([,'\u104a]\d{2,3})*[,'\u104a]\d{3}$/;
const DECIMAL_NUMBER = /^[\d,]*[.,]\d+$/;

/** Converts Myanmar and full-width digits, and the letter wa typed for zero, to ASCII digits. */
export function toAsciiDigits(text) {
  return text
    .normalize('NFKC')
    .replace(MYANMAR_LETTER_WA, '0')
    .replace(MYANMAR_DIGIT, (digit) => String(digit.codePointAt(0) - MYANMAR_ZERO_CODE_POINT));
}

/** Normalizes a phone number, code or PIN. Letters stay, so that validation can refuse them. */
export function normalizeDigits(text) {
  return toAsciiDigits(text).replace(BLANK_OR_INVISIBLE, '').replace(DIGIT_SEPARATOR, '');
}

/**
 * Parses a typed non-negative integer.
 * @returns {{value: number} | {error: 'empty' | 'fraction' | 'notNumber'}}
 */
export function parseInteger(text) {
  const compactText = toAsciiDigits(text).replace(BLANK_OR_INVISIBLE, '');
  if (compactText === '') return { error: 'empty' };
  if (PLAIN_INTEGER.test(compactText) || GROUPED_INTEGER.test(compactText)) {
    return { value: Number(compactText.replace(/\D/g, '')) };
  }
  return { error: DECIMAL_NUMBER.test(compactText) ? 'fraction' : 'notNumber' };
}

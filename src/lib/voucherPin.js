import { VOUCHER_PIN_DIGIT_COUNT, normalizeDigits } from './contract';

/** Returns the digits of a complete card PIN as typed, or undefined. */
export function parseVoucherPin(text) {
  const digits = normalizeDigits(text);
  return digits.length === VOUCHER_PIN_DIGIT_COUNT && /^\d+$/.test(digits) ? digits : undefined;
}

export const groupVoucherPin = (digits) => digits.replace(/(.{4})(?=.)/g, '$1 ');

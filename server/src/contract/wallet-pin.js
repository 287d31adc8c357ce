export const WALLET_PIN_DIGIT_COUNT = 6;

const WEAK_SEQUENCES = ['01234567890', '09876543210'];

/** True for equal digits, such as 111111, and consecutive ones, such as 123456 or 654321. */
export function isWeakWalletPin(pin) {
  return new Set(pin).size === 1 || WEAK_SEQUENCES.some((sequence) => sequence.includes(pin));
}

export const OTP_DIGIT_COUNT = 6;
export const VOUCHER_PIN_DIGIT_COUNT = 16;

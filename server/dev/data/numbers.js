const NUMBER_COUNT = 3000;
// Coprime with 1,000,000, so the multiples are distinct and spread over the block.
const STRIDE = 337_331;
const MEMORABLE_ENDINGS = ['8888', '9999', '7777', '0000', '1234', '168'];
const NUMBERS_PER_ENDING = 12;

const buildDigits = (index) => String((index * STRIDE) % 1_000_000).padStart(6, '0');

const ordinaryDigits = Array.from({ length: NUMBER_COUNT }, (_, index) => buildDigits(index + 1));
const memorableDigits = MEMORABLE_ENDINGS.flatMap((ending) =>
  ordinaryDigits.slice(0, NUMBERS_PER_ENDING).map((digits) => digits.slice(ending.length) + ending),
);

/** Rows of the `numbers` import, in the block 09 658, which no dev subscriber uses. */
export const FREE_NUMBERS = [...new Set([...ordinaryDigits, ...memorableDigits])].map((digits) => ({
  msisdn: `+959658${digits}`,
}));

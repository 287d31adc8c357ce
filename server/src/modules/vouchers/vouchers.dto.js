import { z } from 'zod';
import { VOUCHER_PIN_DIGIT_COUNT } from '../../contract/digit-counts.js';
import { digitsField, integerField, listOf } from '../../shared/http/fields.js';

const MAX_BATCH_SIZE = 10_000;

/** Limits a card's value, and so every top-up. */
export const TOPUP_RANGE_MMK = { min: 1000, max: 100_000 };

export const voucherPinField = () => digitsField(VOUCHER_PIN_DIGIT_COUNT);

export const voucherBatchBody = z.strictObject({
  valueMMK: integerField(TOPUP_RANGE_MMK),
  voucherCount: integerField({ min: 1, max: MAX_BATCH_SIZE }),
});

export const voucherBatchDto = listOf(z.object({ serial: z.string(), voucherPin: z.string() }));

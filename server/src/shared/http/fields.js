import { z } from 'zod';
import { normalizeDigits, parseInteger } from '../../contract/digits.js';
import { httpErrors } from './http.errors.js';

const MAX_NUMERIC_TEXT_LENGTH = 64;
const CONTROL_OR_SURROGATE = /[\p{Cc}\p{Cs}]/u;

/** Fails a zod transform with an ApiError, which gives the subscriber a translated cause. */
export function rejectField(zodContext, apiError) {
  zodContext.addIssue({ code: 'custom', message: apiError.message, params: { apiError } });
  return z.NEVER;
}

export const numericTextField = () => z.string().max(MAX_NUMERIC_TEXT_LENGTH);

/** An integer, given as a JSON number or as typed text such as `5,000` or `၅၀၀၀`. */
export function integerField({ min, max }) {
  return z.union([z.number(), numericTextField()]).transform((input, zodContext) => {
    const { value, error } = typeof input === 'number' ? { value: input } : parseInteger(input);
    if (error === 'fraction' || (!error && !Number.isInteger(value))) {
      return rejectField(zodContext, httpErrors.NOT_A_WHOLE_NUMBER());
    }
    if (error) return rejectField(zodContext, httpErrors.NOT_A_NUMBER());
    if (value < min || value > max) {
      return rejectField(zodContext, httpErrors.OUT_OF_RANGE({ min, max }));
    }
    return value;
  });
}

/** A code or PIN of exactly `digitCount` digits, normalized to ASCII. */
export function digitsField(digitCount) {
  return numericTextField().transform((input, zodContext) => {
    const digits = normalizeDigits(input);
    if (digits.length === digitCount && /^\d+$/.test(digits)) return digits;
    return rejectField(zodContext, httpErrors.WRONG_DIGIT_COUNT({ digitCount }));
  });
}

/** One line of text, as NFC with single spaces. */
export function textField({ maxLength, allowsEmpty = false }) {
  return z.string().transform((input, zodContext) => {
    const text = input.normalize('NFC').replace(/\s+/g, ' ').trim();
    if (text === '' && !allowsEmpty) return rejectField(zodContext, httpErrors.TEXT_EMPTY());
    if (text.length > maxLength) {
      return rejectField(zodContext, httpErrors.TEXT_TOO_LONG({ maxLength }));
    }
    if (CONTROL_OR_SURROGATE.test(text)) {
      return rejectField(zodContext, httpErrors.TEXT_UNREADABLE());
    }
    return text;
  });
}

export const idField = () => z.guid().toLowerCase();

export const idParams = z.strictObject({ id: idField() });

/** A time in a response. */
export const timeField = () => z.iso.datetime();

/** A time in a request, parsed to a Date. */
export function timeInputField() {
  return z.iso
    .datetime({ offset: true })
    .refine((text) => /^(19|2\d)/.test(text), 'must be a time from the year 1900 to 2999')
    .transform((text) => new Date(text));
}

export const listOf = (itemSchema) => z.object({ items: z.array(itemSchema) });

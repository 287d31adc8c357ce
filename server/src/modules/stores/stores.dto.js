import { z } from 'zod';
import { normalizeDigits, toAsciiDigits } from '../../contract/digits.js';
import { WEEKDAYS } from '../../contract/opening-hours.js';
import { externalIdField } from '../../shared/http/external-id-field.js';
import { numericTextField, textField } from '../../shared/http/fields.js';

/** Myanmar's bounding box, which also detects swapped coordinates. */
const LATITUDE_RANGE = { min: 9, max: 29 };
const LONGITUDE_RANGE = { min: 92, max: 102 };
const HOURS_FORMAT = /^([01]\d|2[0-3]):[0-5]\d-(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

function coordinateField({ min, max }) {
  const message = `must be decimal degrees from ${min} to ${max}`;
  return numericTextField()
    .transform((text) => Number(toAsciiDigits(text).replace(',', '.')))
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** Turns `9:00 – 18:00` into `09:00-18:00`. */
function normalizeHours(text) {
  const times = toAsciiDigits(text).split(/\p{Pd}/u);
  return times.map((time) => time.trim().padStart('HH:MM'.length, '0')).join('-');
}

function isWithinOneDay(hours) {
  const [opensAt, closesAt] = hours.split('-');
  return opensAt < closesAt;
}

const hoursField = () =>
  numericTextField()
    .transform(normalizeHours)
    .refine((hours) => HOURS_FORMAT.test(hours), 'must be a 24-hour range such as 09:00-18:00')
    .refine(isWithinOneDay, 'must close after it opens, on the same day');

const closedDaysField = () =>
  z
    .string()
    .transform((text) => [...new Set(text.toLowerCase().match(/[^\s,;]+/g))])
    .refine(
      (days) => days.every((day) => WEEKDAYS.includes(day)),
      `must list days from: ${WEEKDAYS.join(' ')}`,
    )
    .refine((days) => days.length < WEEKDAYS.length, 'must leave at least one day open');

const phoneField = () =>
  numericTextField()
    .transform(normalizeDigits)
    .refine(
      (phone) => /^(0|\+95)\d{6,11}$/.test(phone),
      'must be a number that starts with 0 or +95',
    );

export const storeImportRow = z.object({
  id: externalIdField(),
  name: textField({ maxLength: 100 }),
  nameMy: textField({ maxLength: 100 }),
  address: textField({ maxLength: 200 }),
  addressMy: textField({ maxLength: 200 }),
  lat: coordinateField(LATITUDE_RANGE),
  lng: coordinateField(LONGITUDE_RANGE),
  hours: hoursField(),
  closedDays: closedDaysField().default([]),
  phone: phoneField().default(null),
  isActive: z.stringbool().default(true),
});

export const storeDto = z
  .object({
    id: z.string(),
    name: z.string(),
    nameMy: z.string(),
    address: z.string(),
    addressMy: z.string(),
    lat: z.number(),
    lng: z.number(),
    hours: z.string().meta({ example: '09:00-18:00' }),
    closedDays: z.array(z.enum(WEEKDAYS)),
    phone: z.string().nullable(),
  })
  .meta({ id: 'Store' });

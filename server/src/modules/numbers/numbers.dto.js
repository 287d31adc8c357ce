import { z } from 'zod';
import { NUMBER_MATCH_TYPES } from '../../contract/number-pattern.js';
import { numericTextField, timeField } from '../../shared/http/fields.js';
import { msisdnField } from '../operators/operators.dto.js';

export const numberSearchQuery = z.strictObject({
  matchType: z.enum(NUMBER_MATCH_TYPES).default('ending'),
  pattern: numericTextField().default(''),
  cursor: z
    .string()
    .regex(/^\d{0,10}$/)
    .default(''),
});

export const numberHoldBody = z.strictObject({ msisdn: msisdnField() });

export const numberImportRow = z.object({
  msisdn: msisdnField(),
  isActive: z.stringbool().default(true),
});

export const freeNumberDto = z.object({ msisdn: z.string() });

export const numberHoldDto = z
  .object({ msisdn: z.string(), expiresAt: timeField() })
  .meta({ id: 'NumberHold' });

export const holdLimitsDto = z.object({ maxHoldCount: z.int(), holdHours: z.int() });

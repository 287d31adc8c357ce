import { z } from 'zod';
import { numericTextField, rejectField } from '../../shared/http/fields.js';
import { operatorErrors } from './operators.errors.js';
import { OPERATORS, parseMsisdn } from './operators.service.js';

/** A mobile number as typed, parsed to E.164. */
export function msisdnField() {
  return numericTextField().transform(
    (text, zodContext) =>
      parseMsisdn(text) ?? rejectField(zodContext, operatorErrors.MSISDN_INVALID()),
  );
}

export const msisdnParams = z.strictObject({ msisdn: msisdnField() });

/** Selects a linked number; the default is the caller's own. */
export const msisdnQuery = z.strictObject({ msisdn: msisdnField().optional() });

export const operatorLookupDto = z
  .object({ msisdn: z.string(), operator: z.enum(OPERATORS) })
  .meta({ id: 'OperatorLookup' });

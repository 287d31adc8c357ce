import { z } from 'zod';
import { msisdnField } from '../operators/operators.dto.js';

const MAX_USSD_LENGTH = 182;

export const ussdRequestBody = z.strictObject({
  sessionId: z.string().min(1).max(128).meta({ description: 'Never reused for the same msisdn' }),
  msisdn: msisdnField(),
  dialedCode: z
    .string()
    .max(MAX_USSD_LENGTH)
    .meta({ description: 'The code that began the session' }),
  input: z.string().max(MAX_USSD_LENGTH).optional().meta({ description: 'The answer to a menu' }),
});

export const ussdReplyDto = z.object({ text: z.string(), isFinal: z.boolean() });

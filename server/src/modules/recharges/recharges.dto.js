import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';
import { cursorField, pageOf } from '../../shared/http/paging.js';

export const stuckRechargesQuery = z.strictObject({ cursor: cursorField() });

export const stuckRechargesDto = pageOf(
  z.object({
    id: z.string(),
    msisdn: z.string(),
    operator: z.string(),
    amountMMK: z.int(),
    packId: z.string().nullable(),
    isAcknowledged: z.boolean(),
    flaggedAt: timeField(),
    createdAt: timeField(),
  }),
);

export const settlementBody = z.strictObject({ status: z.enum(['success', 'failed']) });

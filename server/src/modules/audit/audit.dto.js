import { z } from 'zod';
import { idField, timeField } from '../../shared/http/fields.js';
import { cursorField } from '../../shared/http/paging.js';

export const auditQuery = z.strictObject({ apiKeyId: idField().optional(), cursor: cursorField() });

export const auditEntryDto = z
  .object({
    sequence: z.int(),
    apiKeyId: z.string().nullable(),
    apiKeyName: z.string().nullable(),
    action: z.string(),
    input: z.looseObject({}),
    requestId: z.string().nullable(),
    outcome: z.string().nullable().describe('OK, an error code, or null if no result was recorded'),
    createdAt: timeField(),
  })
  .meta({ id: 'AuditEntry' });

import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';
import { packDto } from '../packs/packs.dto.js';
import { SKIP_REASON_TEXTS } from './renewals.texts.js';

export const renewalDto = z
  .object({
    id: z.string(),
    pack: packDto,
    renewsAt: timeField(),
    skipReason: z.enum(Object.keys(SKIP_REASON_TEXTS)).nullable(),
  })
  .meta({ id: 'Renewal' });

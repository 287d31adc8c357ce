import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';
import { packDto } from '../packs/packs.dto.js';

export const packAdviceDto = z
  .object({
    advice: z
      .object({
        historyDayCount: z.int(),
        dailyUsage: z.object({ dataMB: z.int(), voiceMin: z.int() }),
        dataEnd: z.object({ endsAt: timeField(), cause: z.enum(['usage', 'expiry']) }).nullable(),
        recommendation: z.object({ pack: packDto, priceMMK: z.int() }).nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'PackAdvice' });

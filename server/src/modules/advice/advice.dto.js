import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';
import { packDto } from '../packs/packs.dto.js';

const usageDto = z.object({ dataMB: z.int(), voiceMin: z.int() });

export const packAdviceDto = z
  .object({
    advice: z
      .object({
        historyDayCount: z.int(),
        dailyUsage: usageDto,
        dataEnd: z.object({ endsAt: timeField(), cause: z.enum(['usage', 'expiry']) }).nullable(),
        recommendation: z.object({ pack: packDto, expectedUsage: usageDto }).nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'PackAdvice' });

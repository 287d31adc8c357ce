import { z } from 'zod';

export const prizeDto = z
  .object({ id: z.string(), dataMB: z.int(), voiceMin: z.int(), validityDays: z.int() })
  .meta({ id: 'Prize' });

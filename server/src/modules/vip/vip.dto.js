import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';
import { TIER_NAMES } from './vip.tiers.js';

export const tierField = () => z.enum(TIER_NAMES);

export const vipStatusDto = z
  .object({
    tier: tierField(),
    tierExpiresAt: timeField()
      .nullable()
      .meta({ description: 'When the tier ends without further spending' }),
    spentMMK: z.int(),
    windowDays: z.int(),
    tiers: z.array(z.object({ tier: tierField(), thresholdMMK: z.int() })),
  })
  .meta({ id: 'VipStatus' });

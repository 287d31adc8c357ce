import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';
import { cursorField } from '../../shared/http/paging.js';

export const coinEntriesQuery = z.strictObject({ cursor: cursorField() });

export const coinStatusDto = z
  .object({
    balance: z.int(),
    grant: z.object({
      grantedCoins: z.int(),
      limitCoins: z.int(),
      nextCoins: z.int(),
      canClaim: z.boolean(),
      nextClaimAt: timeField().nullable(),
    }),
  })
  .meta({ id: 'CoinStatus' });

export const coinEntryDto = z
  .object({
    id: z.string(),
    delta: z.int(),
    reason: z.enum(['grant', 'play', 'reward']),
    gameId: z.string().nullable(),
    createdAt: timeField(),
  })
  .meta({ id: 'CoinEntry' });

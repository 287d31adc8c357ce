import { z } from 'zod';
import { integerField } from '../../shared/http/fields.js';
import { GAME_IDS } from './arcade.service.js';

const MAX_SCORE = 1_000_000;

export const openPlayBody = z.strictObject({ gameId: z.enum(GAME_IDS) });

export const settlePlayBody = z.strictObject({ score: integerField({ min: 0, max: MAX_SCORE }) });

export const arcadeDto = z
  .object({
    playCostCoins: z.int(),
    dailyRewardLimitCoins: z.int(),
    remainingRewardCoins: z.int(),
    games: z.array(
      z.object({
        id: z.enum(GAME_IDS),
        pointsPerCoin: z.int(),
        maxRewardCoins: z.int(),
        costCoins: z.int(),
        hasOpenPlay: z.boolean(),
        bestScore: z.int(),
      }),
    ),
  })
  .meta({ id: 'Arcade' });

export const playDto = z
  .object({
    id: z.string(),
    gameId: z.enum(GAME_IDS),
    costCoins: z.int(),
    score: z.int().nullable(),
    rewardCoins: z.int().nullable(),
    isBestScore: z.boolean().nullable(),
  })
  .meta({ id: 'ArcadePlay' });

export function toPlayDto({ id, gameId, costCoins, score, rewardCoins, isBestScore }) {
  return { id, gameId, costCoins, score, rewardCoins, isBestScore };
}

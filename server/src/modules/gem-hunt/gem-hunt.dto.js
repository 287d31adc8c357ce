import { z } from 'zod';
import { integerField, timeField } from '../../shared/http/fields.js';
import { LEVEL_COUNT, LEVELS } from './levels.js';

const MAX_CELL_COUNT = Math.max(...LEVELS.map((level) => level.columnCount * level.rowCount));

export const attemptBody = z.strictObject({ level: integerField({ min: 1, max: LEVEL_COUNT }) });

export const digBody = z.strictObject({
  cellIndex: integerField({ min: 0, max: MAX_CELL_COUNT - 1 }),
});

const levelDto = z.object({
  level: z.int(),
  gem: z.enum(LEVELS.map((level) => level.gem)),
  digLimit: z.int(),
  columnCount: z.int(),
  rowCount: z.int(),
  rockCells: z.array(z.int()),
});

export const attemptDto = z
  .strictObject({
    id: z.string(),
    ...levelDto.shape,
    status: z.enum(['active', 'found', 'failed']),
    digs: z.array(z.strictObject({ cellIndex: z.int(), stepCount: z.int() })),
  })
  .meta({ id: 'GemAttempt' });

const drawResultDto = z.object({
  campaignId: z.string(),
  finisherCount: z.int(),
  winnerCount: z.int(),
  shareMB: z.int(),
  drawnAt: timeField(),
  isWinner: z.boolean(),
});

export const gemHuntDto = z
  .object({
    campaignId: z.string(),
    endsAt: timeField(),
    unlockedLevels: z.int(),
    gemsFound: z.int(),
    level: z.int(),
    finisherCount: z.int(),
    shareMB: z.int(),
    levels: z.array(levelDto),
    prizeRules: z.object({
      poolMB: z.int(),
      maxShareMB: z.int(),
      maxWinnerCount: z.int(),
      validityDays: z.int(),
    }),
    lastDraw: drawResultDto.nullable(),
  })
  .meta({ id: 'GemHunt' });

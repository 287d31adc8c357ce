import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';
import { prizeDto } from '../prizes/prizes.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';

export const wheelDto = z
  .object({
    canSpin: z.boolean(),
    nextSpinAt: timeField().nullable(),
    odds: z.array(z.object({ oddsPercent: z.int(), prize: prizeDto })),
    spins: z.array(z.object({ id: z.string(), date: z.iso.date(), prize: prizeDto })),
  })
  .meta({ id: 'Wheel' });

export const spinDto = transactionDto.extend({
  prize: prizeDto,
  prizeExpiresAt: timeField().optional(),
});

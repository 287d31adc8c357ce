import { z } from 'zod';
import { listOf, numericTextField, timeField, timeInputField } from '../../shared/http/fields.js';
import { SERVICES } from './rating.js';

const MAX_UNIT_COUNT = 10_000_000;

const unitCountField = () => z.int().min(0).max(MAX_UNIT_COUNT).default(0);

export const usageBatchBody = z.strictObject({
  records: z.array(
    z.strictObject({
      id: z.string().regex(/^[ -~]{1,128}$/, 'must be 1 to 128 printable ASCII characters'),
      // The service parses the number, so that an unknown one rejects only its own record.
      msisdn: numericTextField(),
      occurredAt: timeInputField(),
      dataMB: unitCountField(),
      voiceMin: unitCountField(),
      sms: unitCountField(),
    }),
  ),
});

export const usageAmountsDto = z.object({ dataMB: z.int(), voiceMin: z.int(), sms: z.int() });

export const serviceStatusDto = z.object({ blockedServices: z.array(z.enum(SERVICES)) });

export const usageBatchDto = listOf(
  z.union([
    serviceStatusDto.extend({
      id: z.string(),
      status: z.enum(['rated', 'duplicate']),
      chargedMMK: z.int(),
      unpaid: usageAmountsDto,
    }),
    z.object({ id: z.string(), status: z.literal('rejected'), reason: z.string() }),
  ]),
);

const usageDayDto = usageAmountsDto
  .extend({ date: z.iso.date(), chargedMMK: z.int(), packsMMK: z.int() })
  .meta({ id: 'UsageDay' });

export const usageReportDto = listOf(usageDayDto).extend({
  msisdn: z.string(),
  fetchedAt: timeField(),
});

export const protectionDto = z.strictObject({ isEnabled: z.boolean() });

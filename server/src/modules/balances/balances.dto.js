import { z } from 'zod';
import { timeField } from '../../shared/http/fields.js';

const allowanceDto = z.object({ initialAmount: z.int(), expiresAt: timeField().nullable() });

export const balanceDto = z
  .object({
    msisdn: z.string(),
    mainMMK: z.int(),
    expiresAt: timeField().nullable(),
    isExpired: z.boolean(),
    dataMB: z.int(),
    voiceMin: z.int(),
    sms: z.int(),
    allowances: z.object({ dataMB: allowanceDto, voiceMin: allowanceDto, sms: allowanceDto }),
    fetchedAt: timeField(),
  })
  .meta({ id: 'Balance' });

const amountsDto = z.object({ dataMB: z.int(), voiceMin: z.int(), sms: z.int() });

export const bucketDto = z
  .object({
    id: z.string(),
    name: z.string(),
    nameMy: z.string(),
    remaining: amountsDto,
    initial: amountsDto,
    expiresAt: timeField(),
  })
  .meta({ id: 'Bucket' });

export function presentBucket(bucket) {
  return {
    id: bucket.id,
    name: bucket.name,
    nameMy: bucket.nameMy,
    remaining: { dataMB: bucket.dataMB, voiceMin: bucket.voiceMin, sms: bucket.sms },
    initial: {
      dataMB: bucket.initialDataMB,
      voiceMin: bucket.initialVoiceMin,
      sms: bucket.initialSms,
    },
    expiresAt: bucket.expiresAt,
  };
}

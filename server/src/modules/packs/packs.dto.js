import { z } from 'zod';
import { idField, integerField, rejectField, timeField } from '../../shared/http/fields.js';
import { msisdnField } from '../operators/operators.dto.js';
import { ON_NET_OPERATOR, OPERATORS } from '../operators/operators.service.js';
import { expectedPriceField } from '../transactions/prices.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { walletPinField } from '../wallet/wallet.dto.js';
import { PACK_BUILDER } from './custom-packs.service.js';
import { packErrors } from './packs.errors.js';

const VALIDITY_DAYS = PACK_BUILDER.pricing.validityRates.map((rate) => rate.validityDays);

export const packIdField = () =>
  z
    .string()
    .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 ASCII letters, digits, hyphens or underscores');

function steppedField({ max, step }) {
  return integerField({ min: 0, max }).transform((value, zodContext) =>
    value % step === 0 ? value : rejectField(zodContext, packErrors.CUSTOM_PACK_STEP({ step })),
  );
}

export const customPackBody = z.strictObject({
  dataMB: steppedField(PACK_BUILDER.dataMB),
  voiceMin: steppedField(PACK_BUILDER.voiceMin),
  validityDays: integerField({ min: 1, max: Math.max(...VALIDITY_DAYS) }).refine(
    (days) => VALIDITY_DAYS.includes(days),
    `must be one of ${VALIDITY_DAYS.join(', ')}`,
  ),
});

export const catalogQuery = z.strictObject({
  operator: z.enum(OPERATORS).default(ON_NET_OPERATOR),
});

const orderShape = {
  msisdn: msisdnField().optional(),
  packId: packIdField().optional(),
  offerId: idField().optional(),
  customPack: customPackBody.optional(),
  expectedPriceMMK: expectedPriceField(),
  autoRenew: z.boolean().optional(),
};

export const purchaseBody = z
  .discriminatedUnion('paymentSource', [
    z.strictObject({
      ...orderShape,
      paymentSource: z.literal('main'),
      walletPin: walletPinField().optional().describe('Ignored'),
    }),
    z.strictObject({
      ...orderShape,
      paymentSource: z.literal('wallet'),
      walletPin: walletPinField(),
    }),
  ])
  .refine(
    ({ packId, offerId, customPack }) => [packId, offerId, customPack].filter(Boolean).length === 1,
    'must have exactly one of packId, offerId and customPack',
  );

export const quoteDto = z
  .object({ dataMB: z.int(), voiceMin: z.int(), validityDays: z.int(), priceMMK: z.int() })
  .meta({ id: 'CustomPackQuote' });

export const packDto = z
  .object({
    ...quoteDto.shape,
    id: z.string().nullable(),
    operator: z.enum(OPERATORS),
    name: z.string(),
    nameMy: z.string(),
    type: z.enum(['data', 'voice', 'combo']),
    sms: z.int(),
  })
  .meta({ id: 'Pack' });

export const purchaseDto = transactionDto.extend({
  pack: packDto,
  packExpiresAt: timeField().optional(),
  renewsAt: timeField().optional(),
  operator: z.enum(OPERATORS).optional(),
  unlockedGemLevel: z.int().optional(),
  walletBalanceMMK: z.int().optional(),
});

export const offerDto = z
  .object({ id: z.string(), priceMMK: z.int(), expiresAt: timeField(), pack: packDto })
  .meta({ id: 'Offer' });

const rangeDto = z.object({ max: z.int(), step: z.int() });

export const packBuilderDto = z.object({
  dataMB: rangeDto,
  voiceMin: rangeDto,
  pricing: z.object({
    perMbMMK: z.number(),
    perMinuteMMK: z.number(),
    stepMMK: z.int(),
    validityRates: z.array(z.object({ validityDays: z.int(), percent: z.int() })),
  }),
});

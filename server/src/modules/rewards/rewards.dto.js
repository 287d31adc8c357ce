import { z } from 'zod';
import { externalIdField } from '../../shared/http/external-id-field.js';
import { codeField } from '../../shared/http/code-field.js';
import { integerField, textField, timeField } from '../../shared/http/fields.js';
import { tierField } from '../vip/vip.dto.js';

const MAX_PARTNER_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 200;

const categoryField = () => z.enum(['food', 'shopping', 'travel', 'entertainment', 'health']);

export const rewardImportRow = z.object({
  id: externalIdField(),
  partnerName: textField({ maxLength: MAX_PARTNER_NAME_LENGTH }),
  partnerNameMy: textField({ maxLength: MAX_PARTNER_NAME_LENGTH }),
  description: textField({ maxLength: MAX_DESCRIPTION_LENGTH }),
  descriptionMy: textField({ maxLength: MAX_DESCRIPTION_LENGTH }),
  category: z.string().toLowerCase().pipe(categoryField()),
  discountPercent: z
    .string()
    .transform((text) => text.replace(/%$/, ''))
    .pipe(integerField({ min: 1, max: 100 })),
  tierRequired: z
    .string()
    .toLowerCase()
    .pipe(tierField().exclude(['none'])),
  isActive: z.stringbool().default(true),
});

export const claimBody = z.strictObject({ rewardId: externalIdField() });

export const redemptionBody = z.strictObject({ code: codeField() });

const discountShape = {
  partnerName: z.string(),
  partnerNameMy: z.string(),
  description: z.string(),
  descriptionMy: z.string(),
  category: categoryField(),
  discountPercent: z.int(),
};

export const claimDto = z
  .object({
    id: z.string(),
    rewardId: z.string(),
    ...discountShape,
    month: z.string(),
    code: z.string(),
    status: z.enum(['active', 'redeemed', 'expired']),
    claimedAt: timeField(),
    expiresAt: timeField(),
    redeemedAt: timeField().nullable(),
  })
  .meta({ id: 'RewardClaim' });

export const rewardDto = z
  .object({
    id: z.string(),
    ...discountShape,
    tierRequired: tierField(),
    isUnlocked: z.boolean(),
    claim: claimDto.optional(),
  })
  .meta({ id: 'Reward' });

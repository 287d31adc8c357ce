import { z } from 'zod';
import { codeField } from '../../shared/http/code-field.js';
import { timeField } from '../../shared/http/fields.js';
import { cursorField } from '../../shared/http/paging.js';

const statusField = () => z.enum(['pending', 'rewarded']);

export const codeEntryBody = z.strictObject({ code: codeField() });

export const referralQuery = z.strictObject({ cursor: cursorField() });

export const referralDto = z
  .object({
    id: z.string(),
    refereeMsisdn: z.string().meta({ description: 'Masked and formatted for display' }),
    status: statusField(),
    earnedDataMB: z.int().meta({ description: '0 while pending or above the monthly limit' }),
    createdAt: timeField(),
  })
  .meta({ id: 'Referral' });

export const referralSummaryDto = z
  .object({
    code: z.string(),
    terms: z.object({
      entryWindowDays: z.int(),
      requiredSpendingMMK: z.int(),
      rewardDataMB: z.int(),
      rewardValidityDays: z.int(),
      maxRewardsPerMonth: z.int(),
    }),
    friendCount: z.int(),
    earnedDataMB: z.int(),
    monthRewardCount: z.int(),
    entryDeadline: timeField()
      .nullable()
      .meta({ description: "Set while a friend's code can be entered" }),
    ownReferral: z.object({ status: statusField(), spentMMK: z.int() }).nullable(),
  })
  .meta({ id: 'ReferralSummary' });

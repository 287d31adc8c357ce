import { z } from 'zod';
import { listOf } from '../../shared/http/fields.js';
import { balanceDto } from '../balances/balances.dto.js';
import { ALERTS } from './family.service.js';

const familyMemberDto = z
  .object({
    msisdn: z.string(),
    nickname: z.string().nullable(),
    balance: balanceDto,
    alerts: z.array(z.enum(ALERTS)),
  })
  .meta({ id: 'FamilyMember' });

export const familyDto = listOf(familyMemberDto)
  .extend({ refillMMK: z.int() })
  .meta({ id: 'Family' });

import { z } from 'zod';
import { integerField, textField } from '../../shared/http/fields.js';
import { OPERATORS } from '../operators/operators.service.js';
import { priceField } from '../transactions/prices.dto.js';
import { savePacks } from './catalog.service.js';
import { packIdField } from './packs.dto.js';

const MAX_NAME_LENGTH = 40;
const MAX_AMOUNT = 1_000_000;
const MAX_VALIDITY_DAYS = 365;

const amountField = () => integerField({ min: 0, max: MAX_AMOUNT }).default(0);

export const packImport = {
  keyField: 'id',
  rowSchema: z
    .object({
      id: packIdField(),
      operator: z.enum(OPERATORS),
      name: textField({ maxLength: MAX_NAME_LENGTH }),
      nameMy: textField({ maxLength: MAX_NAME_LENGTH }),
      dataMB: amountField(),
      voiceMin: amountField(),
      sms: amountField(),
      validityDays: integerField({ min: 1, max: MAX_VALIDITY_DAYS }),
      priceMMK: priceField(),
      isActive: z.stringbool().default(true),
    })
    .refine(({ dataMB, voiceMin }) => dataMB > 0 || voiceMin > 0, {
      path: ['dataMB'],
      message: 'must be above 0 when voiceMin is 0',
    }),
  saveRows: savePacks,
};

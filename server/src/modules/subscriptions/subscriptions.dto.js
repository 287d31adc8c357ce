import { z } from 'zod';
import { timeField, timeInputField } from '../../shared/http/fields.js';

export const provisionBody = z.strictObject({ activatedAt: timeInputField() });

export const subscriptionDto = z
  .object({ id: z.string(), msisdn: z.string(), activatedAt: timeField() })
  .meta({ id: 'Subscription' });

export const presentSubscription = ({ id, msisdn, activatedAt }) => ({ id, msisdn, activatedAt });

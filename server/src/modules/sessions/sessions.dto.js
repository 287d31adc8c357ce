import { z } from 'zod';
import { textField, timeField } from '../../shared/http/fields.js';

const MAX_DEVICE_NAME_LENGTH = 60;

export const deviceNameField = () =>
  textField({ maxLength: MAX_DEVICE_NAME_LENGTH, allowsEmpty: true });

export const sessionDto = z
  .object({
    id: z.string(),
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    createdAt: timeField(),
    lastUsedAt: timeField(),
  })
  .meta({ id: 'Session' });

export function presentSession({ id, deviceName, createdAt, lastUsedAt }, actor) {
  return { id, deviceName, isCurrent: id === actor.sessionId, createdAt, lastUsedAt };
}

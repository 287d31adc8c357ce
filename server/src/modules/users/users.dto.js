import { z } from 'zod';
import { textField, timeField } from '../../shared/http/fields.js';
import { LANGUAGES } from '../../shared/i18n/languages.js';
import { combineSections } from '../../shared/sections.js';

export const MAX_NAME_LENGTH = 60;

export const updateProfileBody = z.strictObject({
  name: textField({ maxLength: MAX_NAME_LENGTH, allowsEmpty: true }).optional(),
  language: z.enum(LANGUAGES).optional(),
});

export function createUserDto(modules) {
  return z.object({
    id: z.string(),
    msisdn: z.string(),
    name: z.string().nullable(),
    email: z.string().nullable(),
    language: z.enum(LANGUAGES),
    createdAt: timeField(),
    ...combineSections(modules, 'userSections').shape,
  });
}

import { z } from 'zod';
import { rejectField, textField, timeField } from '../../shared/http/fields.js';
import { LANGUAGES } from '../../shared/i18n/languages.js';
import { combineSections } from '../../shared/sections.js';
import { otpCodeField } from '../otp/otp.dto.js';
import { userErrors } from './users.errors.js';

export const MAX_NAME_LENGTH = 60;

const MAX_EMAIL_LENGTH = 254;
const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

function emailField() {
  return z.string().transform((input, zodContext) => {
    const { data } = emailSchema.safeParse(input.trim().toLowerCase());
    return data ?? rejectField(zodContext, userErrors.EMAIL_INVALID());
  });
}

export const updateProfileBody = z.strictObject({
  name: textField({ maxLength: MAX_NAME_LENGTH, allowsEmpty: true }).optional(),
  language: z.enum(LANGUAGES).optional(),
});

export const emailCodeBody = z.strictObject({ email: emailField() });

export const verifyEmailBody = emailCodeBody.extend({ code: otpCodeField() });

export const deleteAccountBody = z.strictObject({ code: otpCodeField() });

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

import { z } from 'zod';
import { textField, timeField } from '../../shared/http/fields.js';

export const MAX_NICKNAME_LENGTH = 30;

export const nicknameField = () => textField({ maxLength: MAX_NICKNAME_LENGTH });

export const renameLinkBody = z.strictObject({ nickname: nicknameField() });

export const linkedAccountDto = z
  .object({ id: z.string(), msisdn: z.string(), nickname: z.string(), verifiedAt: timeField() })
  .meta({ id: 'LinkedAccount' });

/** A link as its holder sees it: `msisdn` is the owner's, and the owner's nickname is private. */
export const managerDto = linkedAccountDto.omit({ nickname: true }).meta({ id: 'Manager' });

export function presentLink({ id, msisdn, nickname, verifiedAt }) {
  return { id, msisdn, nickname, verifiedAt };
}

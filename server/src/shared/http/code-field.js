import { normalizeDigits } from '../../contract/digits.js';
import { textField } from './fields.js';

const MAX_TYPED_CODE_LENGTH = 32;

/** A code from generateCode as typed: in any letter case, with Myanmar digits, spaces or dashes. */
export function codeField() {
  return textField({ maxLength: MAX_TYPED_CODE_LENGTH }).transform((text) =>
    normalizeDigits(text).toUpperCase(),
  );
}

import { isSecretField } from '../secrets.js';
import { httpErrors } from './http.errors.js';

const MAX_QUOTED_LENGTH = 60;

/** Returns the suffix of an error message that quotes a scalar `value`. */
export function describeValue(value) {
  if (!['string', 'number', 'boolean'].includes(typeof value)) return '';
  return `, received ${JSON.stringify(value).slice(0, MAX_QUOTED_LENGTH)}`;
}

/** Parses one part of a request, or throws an ApiError for its first invalid field. */
export function parseInput(schema, input, partName) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue.path.join('.') || partName;
  const value = issue.path.reduce((parent, key) => parent?.[key], input);
  const reason = `${issue.message}${isSecretField(field) ? '' : describeValue(value)}`;
  const apiError = issue.params?.apiError;
  if (!apiError) throw httpErrors.INVALID_REQUEST({ field, reason });

  apiError.message = `${field}: ${reason}`;
  apiError.details = { ...apiError.details, field };
  throw apiError;
}

import { isSecretField } from '../secrets.js';
import { httpErrors } from './http.errors.js';

const MAX_QUOTED_LENGTH = 60;

/** Returns the suffix of an error message that quotes a scalar `value`. */
export function describeValue(value) {
  if (!['string', 'number', 'boolean'].includes(typeof value)) return '';
  return `, received ${JSON.stringify(value).slice(0, MAX_QUOTED_LENGTH)}`;
}

/** Returns the path of the first string in `value` that PostgreSQL cannot store, if there is one. */
function findUnstorableText(value) {
  if (typeof value === 'string')
    return value.includes('\0') || !value.isWellFormed() ? [] : undefined;
  if (typeof value !== 'object') return undefined;
  for (const key in value) {
    const path = findUnstorableText(value[key]);
    if (path) return [key, ...path];
  }
  return undefined;
}

/** Runs after the schema has accepted `input`, which limits its depth. */
function findTextIssue(input) {
  const path = findUnstorableText(input);
  if (!path) return undefined;
  const apiError = httpErrors.TEXT_UNREADABLE();
  return { path, message: apiError.message, params: { apiError } };
}

/** Parses one part of a request, or throws an ApiError for its first invalid field. */
export function parseInput(schema, input, partName) {
  const result = schema.safeParse(input);
  const issue = result.success ? findTextIssue(input) : result.error.issues[0];
  if (!issue) return result.data;

  const field = issue.path.join('.') || partName;
  const value = issue.path.reduce((parent, key) => parent?.[key], input);
  const reason = `${issue.message}${isSecretField(field) ? '' : describeValue(value)}`;
  const apiError = issue.params?.apiError;
  if (!apiError) throw httpErrors.INVALID_REQUEST({ field, reason });

  apiError.message = `${field}: ${reason}`;
  apiError.details = { ...apiError.details, field };
  throw apiError;
}

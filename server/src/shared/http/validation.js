import { httpErrors } from './http.errors.js';

const SECRET_FIELD = /pin$|code$|token|nrc/i;
const MAX_QUOTED_LENGTH = 60;

function describeValue(field, value) {
  const isScalar = ['string', 'number', 'boolean'].includes(typeof value);
  if (!isScalar || SECRET_FIELD.test(field)) return '';
  return `, received ${JSON.stringify(value).slice(0, MAX_QUOTED_LENGTH)}`;
}

/** Parses one part of a request, or throws an ApiError for its first invalid field. */
export function parseInput(schema, input, partName) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue.path.join('.') || partName;
  const value = issue.path.reduce((parent, key) => parent?.[key], input);
  const reason = `${issue.message}${describeValue(field, value)}`;
  const apiError = issue.params?.apiError;
  if (!apiError) throw httpErrors.INVALID_REQUEST({ field, reason });

  apiError.message = `${field}: ${reason}`;
  apiError.details = { ...apiError.details, field };
  throw apiError;
}

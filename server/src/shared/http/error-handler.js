import { ApiError } from '../errors.js';
import { isStaffPath } from './access.js';
import { httpErrors } from './http.errors.js';
import { getLanguage } from './router.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return httpErrors.BODY_TOO_LARGE({ limitBytes: error.limit });
  if (error.status >= 400 && error.status < 500) {
    // The parser's own message quotes the body, which can hold a PIN.
    return httpErrors.MALFORMED_REQUEST({ reason: error.type ?? error.name });
  }
  return httpErrors.INTERNAL_ERROR();
}

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, messages, details } = toApiError(error);
    if (status === 500) {
      const { requestId } = response.locals;
      logger.error({ error, requestId, route: request.route?.path }, 'Request failed');
    }
    response.locals.errorCode = code;
    if (details.retryAfter) response.set('Retry-After', String(details.retryAfter));
    response.status(status).json({
      ...details,
      code,
      message: isStaffPath(request.path) ? message : messages[getLanguage(request)],
    });
  };
}

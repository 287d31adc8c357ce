import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';

/** Keeps query parameters and row values, which Drizzle and pg attach to errors, out of logs. */
export function serializeError(error) {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  return { type: error.name, message: error.message, code: error.code, stack: error.stack };
}

export function createLogger(config, destination) {
  return pino({ level: config.LOG_LEVEL, serializers: { error: serializeError } }, destination);
}

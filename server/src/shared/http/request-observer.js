import { randomUUID } from 'node:crypto';

const REQUEST_ID_PATTERN = /^[\w-]{8,64}$/;

/**
 * Gives each request an id, a log line and a metric. Both have the route pattern and never the URL,
 * headers or body, which carry numbers and secrets. A proxy's well-formed X-Request-Id is kept.
 */
export function createRequestObserver({ logger, metrics }) {
  return (request, response, next) => {
    const startTime = performance.now();
    const receivedId = request.headers['x-request-id'] ?? '';
    const requestId = REQUEST_ID_PATTERN.test(receivedId) ? receivedId : randomUUID();
    response.locals.requestId = requestId;
    response.setHeader('X-Request-Id', requestId);

    response.on('finish', () => {
      const durationMs = performance.now() - startTime;
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.statusCode,
      };
      const { errorCode } = response.locals;
      metrics.requestDuration.observe(labels, durationMs / 1000);
      logger.info({ requestId, ...labels, errorCode, durationMs: Math.round(durationMs) });
    });
    next();
  };
}

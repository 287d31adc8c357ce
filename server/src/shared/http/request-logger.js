/** Logs the route pattern and never the URL, headers or body, which carry numbers and secrets. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

import { randomUUID } from 'node:crypto';

/** Returns middleware that sets `request.log` and logs one line per request. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    const requestId = randomUUID();
    request.log = logger.child({ requestId });
    response.setHeader('X-Request-Id', requestId);
    response.on('close', () => {
      // The route's pattern, because URLs and headers hold search text and tokens.
      const http = {
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
      };
      request.log.info(
        { http, responseTime: Math.round(performance.now() - startTime) },
        response.writableEnded ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}

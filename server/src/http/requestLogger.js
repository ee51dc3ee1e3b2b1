import { randomUUID } from 'node:crypto';
import pinoHttp from 'pino-http';

function assignRequestId(request, response) {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId: assignRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    customAttributeKeys: { reqId: 'requestId', res: 'http' },
    serializers: {
      // The route's pattern, because URLs and headers hold search text and tokens.
      http: response => ({
        method: response.req.method,
        route: response.req.route?.path,
        status: response.statusCode,
      }),
      // Without this, pino-http serializes each raw request for a logger that is never used.
      req: () => undefined,
      // sendError logs the real error; pino-http only synthesizes one from the status.
      err: () => undefined,
    },
  });
}

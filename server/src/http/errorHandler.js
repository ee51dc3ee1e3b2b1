import { ApiError } from '../errors.js';

export function rejectUnknownRoute(request) {
  throw new ApiError(
    'not_found',
    `No route matches ${request.method} ${request.path}.`,
  );
}

export function sendError(thrownError, request, response, next) {
  if (response.headersSent) {
    next(thrownError);
    return;
  }
  const error = convertToApiError(thrownError);
  if (error.status >= 500) {
    request.log.error({ error: thrownError }, 'Request failed');
  }
  if (error.retryAfterSeconds) {
    response.set('Retry-After', String(error.retryAfterSeconds));
  }
  const { code, message, fields, id } = error;
  response.status(error.status).json({ error: { code, message, fields, id } });
}

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  // The router throws a URIError for invalid percent-encoding in a parameter.
  if (error instanceof URIError) {
    return new ApiError(
      'not_found',
      'A path parameter has invalid percent-encoding.',
    );
  }
  if (error.status === 413) {
    return new ApiError(
      'payload_too_large',
      `The request body exceeds ${error.limit} bytes.`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      'invalid_request',
      `The request body is unreadable: ${error.message}`,
    );
  }
  return new ApiError(
    'internal_error',
    'The server failed to process the request.',
  );
}

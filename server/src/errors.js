import { ERROR_STATUS_BY_CODE } from '@lamplike/rules';

/** A refusal that is sent to the client as `{ error: { code, message, … } }`. */
export class ApiError extends Error {
  constructor(code, message, { fields, id, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUS_BY_CODE[code];
    this.fields = fields;
    this.id = id;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function createNotFoundError(resourceName, id) {
  return new ApiError('not_found', `No ${resourceName} has id ${id}.`);
}

export function createFieldError(fields) {
  const descriptions = Object.entries(fields).map(
    ([path, code]) => `${path} (${code})`,
  );
  return new ApiError(
    'invalid_request',
    `Invalid fields: ${descriptions.join(', ')}.`,
    { fields },
  );
}

const UNCONFIRMED_CODES = ['timeout', 'unreachable'];

/**
 * A failed request. `code` is the server's `error.code`, or one of:
 * - `offline`: the phone had no network, so the request was not sent;
 * - `timeout`, `unreachable`: no API response came, but the request may have arrived.
 */
export class ApiError extends Error {
  constructor({ code, message = code, fields = {}, status, id }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.status = status;
    this.id = id;
  }

  get isUnconfirmed() {
    return UNCONFIRMED_CODES.includes(this.code);
  }

  /** True for a 4xx refusal, which an immediate retry would receive again. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}

/** Converts an HTTP error response, which may come from a proxy, to an ApiError. */
export function createResponseError({ status, data }) {
  if (data?.error?.code) {
    return new ApiError({ ...data.error, status });
  }
  if (status === 413) {
    return new ApiError({ code: 'payload_too_large', status });
  }
  return new ApiError({
    code: 'unreachable',
    message: `HTTP ${status} response has no error.code`,
  });
}

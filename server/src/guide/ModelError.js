/**
 * A model call that produced no usable card. `code` and `message` are safe to
 * log. `responseText` is not: a model server's error can echo the question.
 */
export class ModelError extends Error {
  constructor(code, message, { retryAfterHeader, responseText } = {}) {
    super(message);
    this.name = 'ModelError';
    this.code = code;
    this.retryAfterHeader = retryAfterHeader;
    this.responseText = responseText;
  }
}

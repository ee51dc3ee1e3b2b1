import pino from 'pino';

const EMAIL_ADDRESS = /[\w.!#$%&'*+=?^`{|}~-]{1,254}@[\w-]+(?:\.[\w-]+)+/g;

// A mail server's refusal quotes the recipient.
function maskEmailAddresses(text) {
  return text?.replace(EMAIL_ADDRESS, '[email]');
}

// An allow-list, because pg and body-parser attach row values and request
// bodies to their errors.
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: maskEmailAddresses(error.message),
    stack: maskEmailAddresses(error.stack),
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

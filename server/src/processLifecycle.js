/**
 * Resolves to the name of the first SIGINT or SIGTERM. Later ones are ignored,
 * because Ctrl-C arrives twice: from the terminal and again from npm.
 */
export function waitForShutdownSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Prints the error and its causes without a stack trace, and exits with status 1. */
export function exitWithError(error) {
  console.error(formatError(error));
  process.exit(1);
}

function formatError({ message, code, cause }) {
  // A connection that fails on both IPv4 and IPv6 has a code and no message.
  const text = message || code;
  return cause ? `${text}\nCause: ${formatError(cause)}` : text;
}

import { DateTime } from 'luxon';

/** The delay after each failed attempt but the last. */
const DEFAULT_DELAYS_MS = [15_000, 45_000];
// Leaves room for polling within the limit of 5 minutes.
const TOTAL_BUDGET_MS = 290_000;

export const MAX_ATTEMPT_COUNT = DEFAULT_DELAYS_MS.length + 1;

/**
 * Returns the delay after failed attempt `attemptNumber`. Retry-After lengthens
 * it as far as the budget allows, with the later default delays reserved.
 */
export function computeBackoffMs(
  { attemptNumber, spentBackoffMs },
  retryAfterHeader,
  now,
) {
  const [defaultMs, ...laterDelaysMs] = DEFAULT_DELAYS_MS.slice(
    attemptNumber - 1,
  );
  const reservedMs = laterDelaysMs.reduce((sum, delayMs) => sum + delayMs, 0);
  return Math.min(
    Math.max(defaultMs, parseRetryAfterMs(retryAfterHeader, now)),
    TOTAL_BUDGET_MS - spentBackoffMs - reservedMs,
  );
}

/** The header holds seconds or an HTTP date. Returns 0 if it is absent or invalid. */
function parseRetryAfterMs(header, now) {
  if (/^\d+(\.\d+)?$/.test(header)) {
    return Math.ceil(Number(header) * 1000);
  }
  const retryAt = DateTime.fromHTTP(header ?? '');
  return retryAt.isValid ? retryAt.toMillis() - now.getTime() : 0;
}

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';
import { computeSha256 } from './hash.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

const RATES = {
  codesPerDay: { points: 10, duration: 24 * HOUR_SECONDS },
  codesPerHour: { points: 5, duration: HOUR_SECONDS },
  lamps: { points: 600, duration: HOUR_SECONDS },
  photos: { points: 120, duration: HOUR_SECONDS },
  questions: { points: 20, duration: HOUR_SECONDS },
  replies: { points: 120, duration: HOUR_SECONDS },
  reports: { points: 30, duration: HOUR_SECONDS },
  signInCalls: { points: 300, duration: 10 * MINUTE_SECONDS },
  wrongPasswords: { points: 10, duration: 15 * MINUTE_SECONDS },
};

// Keys are hashed so that the table holds no e-mail or IP address.
function hashKey(key) {
  return computeSha256(key).toString('base64url');
}

function createRateLimit(database, name, points, duration) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration,
  });

  /** Reverts one `consumePoint` call for `key`. */
  async function refundPoint(key) {
    await limiter.reward(hashKey(key));
  }

  /** Counts one use for `key`, and throws a 429 if it exceeds the rate. */
  async function consumePoint(key) {
    try {
      await limiter.consume(hashKey(key));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      // The limiter also counts refused calls, which would cancel out refunds.
      await refundPoint(key);
      throw new ApiError(
        'rate_limited',
        `Rate limit "${name}" allows ${points} calls in ${duration} s.`,
        {
          retryAfterSeconds: Math.max(
            1,
            Math.ceil(rejection.msBeforeNext / 1000),
          ),
        },
      );
    }
  }

  return { consumePoint, refundPoint };
}

export function createRateLimits(database, scale) {
  const rateLimits = {};
  for (const [name, { points, duration }] of Object.entries(RATES)) {
    rateLimits[name] = createRateLimit(
      database,
      name,
      Math.max(1, Math.round(points * scale)),
      duration,
    );
  }
  return rateLimits;
}

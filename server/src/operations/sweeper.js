import { MINUTE_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { deleteExpiredCodes, deleteExpiredSessions } from '../auth/expiry.js';
import { deleteExpiredPhotos } from '../photos/expiry.js';

// rate-limiter-flexible takes its time from Date.now(), not from `clock`.
async function deleteExpiredRateLimits({ database }) {
  await database.query(
    sql`DELETE FROM rate_limits WHERE expire <= ${Date.now()}`,
  );
}

const SWEEP_JOBS = [
  deleteExpiredCodes,
  deleteExpiredPhotos,
  deleteExpiredRateLimits,
  deleteExpiredSessions,
];

/** Never rejects: a failed job is logged, and the next sweep repeats it. */
export async function sweepExpiredRows(services) {
  for (const job of SWEEP_JOBS) {
    try {
      await job(services);
    } catch (error) {
      services.logger.warn({ error, job: job.name }, 'Sweep failed');
    }
  }
}

/** Sweeps now and then once a minute. Any number of processes may do so. */
export function startSweeper(services) {
  let activeSweep = null;

  function startSweep() {
    activeSweep ??= sweepExpiredRows(services).finally(() => {
      activeSweep = null;
    });
  }

  startSweep();
  const timer = setInterval(startSweep, MINUTE_MS);

  async function stop() {
    clearInterval(timer);
    await activeSweep;
  }

  return { stop };
}

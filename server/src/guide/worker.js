import { runAttempt } from './attempt.js';
import {
  claimDueQuestions,
  finalizeDueQuestions,
  hasDueQuestions,
} from './claim.js';

const DEFAULT_POLL_INTERVAL_MS = 500;

/** Polls for due questions and runs up to AI_CONCURRENCY attempts at once. */
export function startGuideWorker(
  services,
  pollIntervalMs = DEFAULT_POLL_INTERVAL_MS,
) {
  const { logger, settings } = services;
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  const activeSlots = new Set();
  let activePoll = null;
  let hasLoggedFailure = false;

  async function pollDueQuestions() {
    if (await hasDueQuestions(services)) {
      logExpiredLeases(await finalizeDueQuestions(services));
      const freeSlotCount = settings.AI_CONCURRENCY - activeSlots.size;
      for (const claim of await claimQuestions(freeSlotCount)) {
        const slot = runSlot(claim)
          .catch(logPollFailure)
          .finally(() => activeSlots.delete(slot));
        activeSlots.add(slot);
      }
    }
    hasLoggedFailure = false;
  }

  // A slot claims its next question itself, without waiting for the next poll.
  async function runSlot(firstClaim) {
    let claim = firstClaim;
    while (claim) {
      await runAttempt(services, claim, stopSignal);
      [claim] = await claimQuestions(1);
    }
  }

  async function claimQuestions(maxCount) {
    const canClaim = maxCount > 0 && !stopSignal.aborted;
    return canClaim ? claimDueQuestions(services, maxCount) : [];
  }

  function logExpiredLeases(finalizedRows) {
    for (const row of finalizedRows) {
      if (row.ai_status === 'failed') {
        logger.warn(
          { questionId: row.id, outcome: 'failed', cause: 'lease_expired' },
          'AI guide attempt',
        );
      }
    }
  }

  // Once per outage, not once per poll.
  function logPollFailure(error) {
    if (!hasLoggedFailure) {
      logger.warn({ error }, 'AI guide poll failed');
    }
    hasLoggedFailure = true;
  }

  const pollTimer = setInterval(() => {
    activePoll ??= pollDueQuestions()
      .catch(logPollFailure)
      .finally(() => {
        activePoll = null;
      });
  }, pollIntervalMs);

  /** Aborts the calls in progress and requeues their questions. */
  async function stop() {
    clearInterval(pollTimer);
    stopController.abort();
    await activePoll;
    await Promise.all(activeSlots);
  }

  return { stop };
}

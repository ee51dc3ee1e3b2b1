import pRetry from 'p-retry';
import { parseCard } from './card.js';
import { buildMessages } from './prompt.js';
import { saveResult } from './saveResult.js';

const SAVE_BACKOFF = { retries: Infinity, minTimeout: 100, maxTimeout: 1000 };

/** Calls the model for a claimed question, saves the result and logs one line. */
export async function runAttempt(services, claim, stopSignal) {
  const startTime = performance.now();
  const result = await requestCard(services.model, claim, stopSignal);
  const logFields = {
    questionId: claim.questionId,
    attempt: claim.attemptNumber,
    durationMs: Math.round(performance.now() - startTime),
    detail: result.error?.message,
  };
  try {
    // The result outlasts a database outage, so the model is not called again.
    const decision = await pRetry(() => saveResult(services, claim, result), {
      ...SAVE_BACKOFF,
      shouldRetry: ({ error }) =>
        error.code === 'database_unavailable' && !stopSignal.aborted,
    });
    const level = result.error ? 'warn' : 'info';
    services.logger[level]({ ...logFields, ...decision }, 'AI guide attempt');
  } catch (error) {
    services.logger.error(
      { ...logFields, outcome: 'discarded', cause: 'save_failed', error },
      'AI guide attempt',
    );
  }
}

async function requestCard(model, { content, images }, stopSignal) {
  try {
    const messages = buildMessages(content, images);
    const completion = await model.requestCompletion(messages, stopSignal);
    return { card: parseCard(completion) };
  } catch (error) {
    return stopSignal.aborted ? { isAborted: true } : { error };
  }
}

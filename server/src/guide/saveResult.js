import { isDeepStrictEqual } from 'node:util';
import sql from 'sql-template-tag';
import { insertReply } from '../replies/post.js';
import { computeBackoffMs, MAX_ATTEMPT_COUNT } from './backoff.js';
import { QUESTION_CONTENT_JSON } from './claim.js';

/**
 * Ends a claim's lease. `result` is `{ card }`, `{ error }` or
 * `{ isAborted: true }`. Returns `{ outcome, cause }` for the log.
 */
export function saveResult({ database, clock }, claim, result) {
  return database.runTransaction(async transaction => {
    const question = await lockClaimedQuestion(transaction, claim);
    const decision = decideOutcome(question, claim, result);
    const now = clock.now();
    switch (decision.outcome) {
      case 'discarded':
        return decision;
      case 'requeued':
        await requeueQuestion(transaction, question.id, now);
        break;
      case 'retrying':
        await scheduleRetry(transaction, claim, result.error, now);
        break;
      case 'posted':
        await insertReply(transaction, {
          question,
          authorId: null,
          content: { ...result.card, photoUrls: [], replyToId: null },
          now,
        });
        await setFinalStatus(transaction, question.id, 'posted');
        break;
      case 'skipped':
      case 'failed':
        await setFinalStatus(transaction, question.id, decision.outcome);
    }
    transaction.publishAfterCommit({
      type: 'thread.changed',
      questionId: question.id,
    });
    return decision;
  });
}

// The lease's expiry is its fencing token: every later claim sets a later one.
function lockClaimedQuestion(transaction, { questionId, leaseExpiresAt }) {
  return transaction.queryRow(sql`
    SELECT q.id, q.author_id AS "authorId", q.visibility,
      q.human_reply_count AS "humanReplyCount", ${QUESTION_CONTENT_JSON} AS content,
      q.ai_status = 'pending' AND q.ai_next_at = ${leaseExpiresAt} AS "isLeaseHeld"
    FROM questions q WHERE q.id = ${questionId}
    FOR NO KEY UPDATE`);
}

function decideOutcome(question, claim, { error, isAborted }) {
  if (question.visibility === 'deleted') {
    return { outcome: 'discarded', cause: 'question_deleted' };
  }
  if (!question.isLeaseHeld) {
    return { outcome: 'discarded', cause: 'lease_expired' };
  }
  if (question.humanReplyCount > 0) {
    return { outcome: 'skipped', cause: 'human_replied' };
  }
  if (isAborted) {
    return { outcome: 'requeued', cause: 'server_stopping' };
  }
  if (error) {
    const isLastAttempt = claim.attemptNumber === MAX_ATTEMPT_COUNT;
    return {
      outcome: isLastAttempt ? 'failed' : 'retrying',
      cause: error.code,
    };
  }
  if (question.visibility === 'hidden') {
    return { outcome: 'requeued', cause: 'question_hidden' };
  }
  if (!isDeepStrictEqual(question.content, claim.content)) {
    return { outcome: 'requeued', cause: 'question_edited' };
  }
  return { outcome: 'posted', cause: null };
}

/** Makes the question due at once, and does not count the attempt. */
function requeueQuestion(transaction, questionId, now) {
  return transaction.query(sql`
    UPDATE questions SET
      ai_status = 'scheduled', ai_next_at = ${now}, ai_attempt_count = ai_attempt_count - 1
    WHERE id = ${questionId}`);
}

function scheduleRetry(transaction, claim, error, now) {
  const backoffMs = computeBackoffMs(claim, error.retryAfterHeader, now);
  return transaction.query(sql`
    UPDATE questions SET
      ai_status = 'scheduled', ai_next_at = ${new Date(now.getTime() + backoffMs)},
      ai_backoff_ms = ai_backoff_ms + ${backoffMs}
    WHERE id = ${claim.questionId}`);
}

function setFinalStatus(transaction, questionId, aiStatus) {
  return transaction.query(sql`
    UPDATE questions SET ai_status = ${aiStatus}, ai_next_at = NULL
    WHERE id = ${questionId}`);
}

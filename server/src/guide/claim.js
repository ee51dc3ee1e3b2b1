// A claim is a lease: it moves ai_next_at past the call's timeout. If the
// process dies, the question becomes due again and any process claims it.
import sql from 'sql-template-tag';
import { parsePhotoId } from '../photos/photoUrl.js';
import { IS_QUESTION_PUBLIC } from '../posts/visibility.js';
import { MAX_ATTEMPT_COUNT } from './backoff.js';

const LEASE_MARGIN_MS = 20_000;

/** Everything of `questions q` that the prompt is built from. */
export const QUESTION_CONTENT_JSON = sql`
  json_build_object(
    'title', q.title, 'body', q.body, 'subject', q.subject,
    'familiarWith', q.familiar_with, 'photoUrls', q.photo_urls
  )`;

const NEEDS_ATTEMPT = sql`(q.human_reply_count = 0 AND q.ai_attempt_count < ${MAX_ATTEMPT_COUNT})`;

function buildDueCondition(now) {
  return sql`q.ai_next_at <= ${now} AND ${IS_QUESTION_PUBLIC}`;
}

export async function hasDueQuestions({ database, clock }) {
  const row = await database.queryRow(sql`
    SELECT q.id FROM questions q WHERE ${buildDueCondition(clock.now())}
    ORDER BY q.ai_next_at LIMIT 1`);
  return row !== undefined;
}

/**
 * Gives a final status to due questions that need no call: a human has replied,
 * or the last attempt's lease expired. Returns their `id` and `ai_status`.
 */
export function finalizeDueQuestions({ database, clock }) {
  return database.runTransaction(async transaction => {
    const rows = await transaction.queryRows(sql`
      UPDATE questions SET
        ai_status = CASE WHEN human_reply_count > 0 THEN 'skipped' ELSE 'failed' END::ai_status,
        ai_next_at = NULL
      WHERE id = ANY(ARRAY(
        SELECT q.id FROM questions q
        WHERE ${buildDueCondition(clock.now())} AND NOT ${NEEDS_ATTEMPT}
        ORDER BY q.ai_next_at LIMIT 1000
        FOR NO KEY UPDATE SKIP LOCKED
      ))
      RETURNING id, ai_status`);
    publishStatusChanges(transaction, rows);
    return rows;
  });
}

/** Leases up to `maxCount` due questions, longest overdue first. */
export function claimDueQuestions({ database, clock, settings }, maxCount) {
  return database.runTransaction(async transaction => {
    const now = clock.now();
    const leaseExpiresAt = new Date(
      now.getTime() + settings.AI_TIMEOUT_SECONDS * 1000 + LEASE_MARGIN_MS,
    );
    const rows = await transaction.queryRows(sql`
      UPDATE questions q SET
        ai_status = 'pending', ai_next_at = ${leaseExpiresAt},
        ai_attempt_count = ai_attempt_count + 1
      WHERE id = ANY(ARRAY(
        SELECT q.id FROM questions q
        WHERE ${buildDueCondition(now)} AND ${NEEDS_ATTEMPT}
        ORDER BY q.ai_next_at LIMIT ${maxCount}
        FOR NO KEY UPDATE SKIP LOCKED
      ))
      RETURNING id, ai_attempt_count, ai_backoff_ms, ${QUESTION_CONTENT_JSON} AS content`);
    publishStatusChanges(transaction, rows);

    const claims = [];
    for (const row of rows) {
      claims.push({
        questionId: row.id,
        attemptNumber: row.ai_attempt_count,
        spentBackoffMs: row.ai_backoff_ms,
        leaseExpiresAt,
        content: row.content,
        images: settings.AI_SEND_PHOTOS
          ? await loadImages(transaction, row.content.photoUrls)
          : [],
      });
    }
    return claims;
  });
}

async function loadImages(transaction, photoUrls) {
  const photoIds = photoUrls.map(parsePhotoId);
  const rows = await transaction.queryRows(sql`
    SELECT image FROM photos WHERE id = ANY(${photoIds})
    ORDER BY array_position(${photoIds}, id)`);
  return rows.map(row => row.image);
}

function publishStatusChanges(transaction, rows) {
  for (const { id } of rows) {
    transaction.publishAfterCommit({ type: 'thread.changed', questionId: id });
  }
}

// Every write to a thread starts by locking its question. The lock order is
// questions, then replies, then members, each by ascending id; following it
// keeps counters exact and rules out deadlocks.
import sql from 'sql-template-tag';
import { createNotFoundError } from '../errors.js';
import { assertIsAuthor } from './permissions.js';
import {
  buildQuestionAccessCondition,
  buildReplyAccessCondition,
} from './visibility.js';

/** Locks and returns a question, or throws a 404 if `viewer` may not read it. */
export async function lockQuestion(transaction, viewer, questionId) {
  const row = await transaction.queryRow(sql`
    SELECT q.author_id, q.visibility, q.has_received_human_reply, q.created_at
    FROM questions q
    WHERE q.id = ${questionId} AND ${buildQuestionAccessCondition(viewer)}
    FOR NO KEY UPDATE`);
  if (!row) {
    throw createNotFoundError('question', questionId);
  }
  return {
    id: questionId,
    authorId: row.author_id,
    visibility: row.visibility,
    hasReceivedHumanReply: row.has_received_human_reply,
    createdAt: row.created_at,
  };
}

/** Locks a reply and its question, or throws a 404 if it is deleted or unreadable. */
export async function lockReply(transaction, viewer, replyId) {
  const row = await transaction.queryRow(sql`
    SELECT r.author_id, r.visibility, r.lamp_count, r.lamp_version, r.question_id,
      q.author_id AS question_author_id, q.visibility AS question_visibility, q.is_answered
    FROM questions q
    JOIN replies r ON r.question_id = q.id
    WHERE r.id = ${replyId} AND r.visibility <> 'deleted'
      AND ${buildQuestionAccessCondition(viewer)}
      AND ${buildReplyAccessCondition(viewer)}
    FOR NO KEY UPDATE OF q, r`);
  if (!row) {
    throw createNotFoundError('reply', replyId);
  }
  return {
    id: replyId,
    authorId: row.author_id,
    visibility: row.visibility,
    lampCount: row.lamp_count,
    lampVersion: row.lamp_version,
    question: {
      id: row.question_id,
      authorId: row.question_author_id,
      visibility: row.question_visibility,
      isAnswered: row.is_answered,
    },
  };
}

/** Locks a question that `viewer` wrote and has not deleted. */
export async function lockOwnQuestion(transaction, viewer, questionId) {
  const question = await lockQuestion(transaction, viewer, questionId);
  if (question.visibility === 'deleted') {
    throw createNotFoundError('question', questionId);
  }
  assertIsAuthor(viewer, question);
  return question;
}

/** Locks a reply that `viewer` wrote and has not deleted. */
export async function lockOwnReply(transaction, viewer, replyId) {
  const reply = await lockReply(transaction, viewer, replyId);
  assertIsAuthor(viewer, reply);
  return reply;
}

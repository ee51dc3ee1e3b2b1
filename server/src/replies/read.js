import sql from 'sql-template-tag';
import { buildLimitClause, presentPage } from '../database/pagination.js';
import { createNotFoundError } from '../errors.js';
import {
  buildQuestionAccessCondition,
  buildReplyAccessCondition,
} from '../posts/visibility.js';
import { buildReplyColumns, presentReply } from './present.js';

/** Returns a reply, or null if `viewer` may not read it. */
export async function findReply(database, viewer, replyId) {
  const row = await database.queryRow(sql`
    SELECT ${buildReplyColumns(viewer)}
    FROM replies r
    JOIN questions q ON q.id = r.question_id
    LEFT JOIN members m ON m.id = r.author_id
    WHERE r.id = ${replyId}
      AND ${buildQuestionAccessCondition(viewer)}
      AND ${buildReplyAccessCondition(viewer)}`);
  return row ? presentReply(row) : null;
}

export async function getReply(database, viewer, replyId) {
  const reply = await findReply(database, viewer, replyId);
  if (!reply) {
    throw createNotFoundError('reply', replyId);
  }
  return reply;
}

/** Returns a page of replies in time order. The caller checks access to the question. */
export async function queryThreadReplies(
  database,
  viewer,
  questionId,
  { cursor = '0', limit },
) {
  const rows = await database.queryRows(sql`
    SELECT ${buildReplyColumns(viewer)}
    FROM replies r
    LEFT JOIN members m ON m.id = r.author_id
    WHERE r.question_id = ${questionId} AND r.id > ${cursor}
      AND ${buildReplyAccessCondition(viewer)}
    ORDER BY r.id
    ${buildLimitClause(limit)}`);
  return presentPage(rows, limit, presentReply);
}

/** Counts the readable replies up to `replyId`; 0 if it is not in this thread. */
export async function countRepliesThrough(
  database,
  viewer,
  questionId,
  replyId,
) {
  const { count } = await database.queryRow(sql`
    SELECT count(*)::integer FROM replies r
    WHERE r.question_id = ${questionId} AND ${buildReplyAccessCondition(viewer)}
      AND r.id <= (SELECT id FROM replies WHERE id = ${replyId} AND question_id = ${questionId})`);
  return count;
}

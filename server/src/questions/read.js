import { COUNT_LIMITS, PAGE_SIZES } from '@lamplike/rules';
import sql, { raw } from 'sql-template-tag';
import { createNotFoundError } from '../errors.js';
import { buildQuestionAccessCondition } from '../posts/visibility.js';
import { countRepliesThrough, queryThreadReplies } from '../replies/read.js';
import { assertCanReadQuestion } from './access.js';
import { presentQuestion, QUESTION_COLUMNS } from './present.js';

const LEADS_JSON = sql`(
  SELECT coalesce(json_agg(lead_row), '[]') FROM (
    SELECT r.id::text AS "replyId", r.analogy_lead AS lead, r.author_id IS NULL AS "isAi"
    FROM replies r
    WHERE r.question_id = q.id AND r.visibility = 'visible' AND r.analogy_lead IS NOT NULL
    ORDER BY r.id
    LIMIT ${raw(String(COUNT_LIMITS.threadLeads))}
  ) lead_row)`;

async function getQuestionRow(database, viewer, questionId) {
  const row = await database.queryRow(sql`
    SELECT ${QUESTION_COLUMNS}, q.body, ${LEADS_JSON} AS leads,
      EXISTS (
        SELECT FROM follows WHERE question_id = ${questionId} AND member_id = ${viewer.id}
      ) AS is_following
    FROM questions q
    JOIN members m ON m.id = q.author_id
    WHERE q.id = ${questionId} AND ${buildQuestionAccessCondition(viewer)}`);
  if (!row) {
    throw createNotFoundError('question', questionId);
  }
  return row;
}

/** Returns a question, or throws a 404 if `viewer` may not read it. */
export async function getQuestion(database, viewer, questionId) {
  return presentQuestion(await getQuestionRow(database, viewer, questionId));
}

/** Returns a question and its first replies, extended as far as `throughReplyId`. */
export async function getThread(database, viewer, questionId, throughReplyId) {
  const row = await getQuestionRow(database, viewer, questionId);
  const requiredCount = throughReplyId
    ? await countRepliesThrough(database, viewer, questionId, throughReplyId)
    : 0;
  const { items, nextCursor } = await queryThreadReplies(
    database,
    viewer,
    questionId,
    {
      limit: Math.max(PAGE_SIZES.max, requiredCount),
    },
  );
  return {
    question: presentQuestion(row),
    replies: items,
    nextCursor,
    leads: row.leads,
  };
}

export async function listThreadReplies(database, viewer, questionId, page) {
  await assertCanReadQuestion(database, viewer, questionId);
  return queryThreadReplies(database, viewer, questionId, page);
}

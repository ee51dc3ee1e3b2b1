import { DELETED_TEXT } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { formatTimestamp } from '../database/timestamps.js';
import { MEMBER_COLUMNS, presentMember } from '../members/present.js';

/** From `questions q` joined to its author as `members m`. Excludes the body. */
export const QUESTION_COLUMNS = sql`
  q.id, q.title, q.subject, q.photo_urls, q.familiar_with, q.visibility, q.is_answered,
  q.ai_status, q.reply_count, q.human_reply_count, q.has_received_human_reply,
  ${formatTimestamp(sql`q.ai_due_at`)} AS ai_due_at,
  ${formatTimestamp(sql`q.created_at`)} AS created_at,
  ${formatTimestamp(sql`q.edited_at`)} AS edited_at,
  ${MEMBER_COLUMNS}`;

export const QUESTION_LIST_COLUMNS = sql`${QUESTION_COLUMNS}, left(q.body, 160) AS body`;

export function presentQuestion(row) {
  const isDeleted = row.visibility === 'deleted';
  return {
    id: row.id,
    author: isDeleted ? null : presentMember(row),
    title: isDeleted ? DELETED_TEXT : row.title,
    body: isDeleted ? DELETED_TEXT : row.body,
    subject: row.subject,
    photoUrls: row.photo_urls,
    familiarWith: row.familiar_with,
    status: getStatus(row),
    aiStatus: row.ai_status,
    aiDueAt: row.ai_due_at,
    replyCount: row.reply_count,
    humanReplyCount: row.human_reply_count,
    hasReceivedHumanReply: row.has_received_human_reply,
    following: row.is_following,
    createdAt: row.created_at,
    editedAt: row.edited_at,
  };
}

function getStatus(row) {
  if (row.visibility !== 'visible') {
    return row.visibility;
  }
  return row.is_answered ? 'answered' : 'open';
}

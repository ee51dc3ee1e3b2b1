import {
  createExcerpt,
  DELETED_TEXT,
  getUnlightDeadline,
} from '@lamplike/rules';
import sql from 'sql-template-tag';
import { formatTimestamp } from '../database/timestamps.js';
import { MEMBER_COLUMNS, presentMember } from '../members/present.js';

const PARENT_JSON = sql`(
  SELECT to_json(parent_row) FROM (
    SELECT parent.id::text, parent.visibility, left(parent.body, 300) AS body, ${MEMBER_COLUMNS}
    FROM replies parent
    LEFT JOIN members m ON m.id = parent.author_id
    WHERE parent.id = r.reply_to_id
  ) parent_row)`;

/** From `replies r` left-joined to its author as `members m`. */
export function buildReplyColumns(viewer) {
  return sql`
    r.id, r.question_id, r.analogy_lead, r.body, r.pairs, r.analogy_limit, r.invitation,
    r.photo_urls, r.lamp_count, r.lamp_version, r.visibility,
    ${formatTimestamp(sql`r.created_at`)} AS created_at,
    ${formatTimestamp(sql`r.edited_at`)} AS edited_at,
    ${MEMBER_COLUMNS},
    CASE WHEN r.reply_to_id IS NOT NULL THEN ${PARENT_JSON} END AS parent,
    CASE WHEN r.lamp_count > 0 THEN (
      SELECT created_at FROM lamps WHERE reply_id = r.id AND giver_id = ${viewer.id}
    ) END AS lit_at`;
}

export function presentReply(row) {
  const isDeleted = row.visibility === 'deleted';
  return {
    id: row.id,
    questionId: row.question_id,
    author: presentAuthor(row),
    isAi: row.member_id === null,
    analogyLead: row.analogy_lead,
    body: isDeleted ? DELETED_TEXT : row.body,
    pairs: row.pairs,
    analogyLimit: row.analogy_limit,
    invitation: row.invitation,
    photoUrls: row.photo_urls,
    replyTo: row.parent && !isDeleted ? presentQuote(row.parent) : null,
    lampCount: row.lamp_count,
    lampVersion: row.lamp_version,
    lit: row.lit_at !== null,
    unlightUntil: row.lit_at && getUnlightDeadline(row.lit_at),
    status: row.visibility,
    createdAt: row.created_at,
    editedAt: row.edited_at,
  };
}

function presentQuote(row) {
  return {
    id: row.id,
    author: row.visibility === 'visible' ? presentAuthor(row) : null,
    isAi: row.member_id === null,
    status: row.visibility,
    excerpt: row.visibility === 'visible' ? createExcerpt(row.body) : null,
  };
}

function presentAuthor(row) {
  const hasAuthor = row.member_id !== null && row.visibility !== 'deleted';
  return hasAuthor ? presentMember(row) : null;
}

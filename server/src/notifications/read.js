import { createExcerpt } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { buildNewestFirstClause, presentPage } from '../database/pagination.js';
import { MEMBER_COLUMNS, presentMember } from '../members/present.js';
import { IS_REPLY_PUBLIC } from '../posts/visibility.js';

// Keeps the count's cost independent of a member's history.
const MAX_UNREAD_COUNT = sql`1000`;

const SELECT_NOTIFICATIONS = sql`
  SELECT n.id, n.type, n.reply_id, n.title_id, n.is_read, n.created_at, r.question_id,
    CASE WHEN ${IS_REPLY_PUBLIC} THEN left(r.body, 300) END AS reply_body,
    ${MEMBER_COLUMNS}
  FROM notifications n
  LEFT JOIN members m ON m.id = n.actor_id
  LEFT JOIN replies r ON r.id = n.reply_id
  LEFT JOIN questions q ON q.id = r.question_id`;

export async function listNotifications(database, memberId, page) {
  const rows = await database.queryRows(sql`
    ${SELECT_NOTIFICATIONS}
    WHERE n.member_id = ${memberId} ${buildNewestFirstClause(sql`n.id`, page)}`);
  const { unread } = await database.queryRow(sql`
    SELECT count(*)::integer AS unread FROM (
      SELECT FROM notifications WHERE member_id = ${memberId} AND NOT is_read
      LIMIT ${MAX_UNREAD_COUNT}
    ) unread_rows`);
  return { ...presentPage(rows, page.limit, presentNotification), unread };
}

export async function findNotification(database, memberId, notificationId) {
  const row = await database.queryRow(sql`
    ${SELECT_NOTIFICATIONS} WHERE n.member_id = ${memberId} AND n.id = ${notificationId}`);
  return row ? presentNotification(row) : null;
}

function presentNotification(row) {
  return {
    id: row.id,
    type: row.type,
    targetId: row.reply_id ?? row.title_id,
    questionId: row.question_id,
    actor: row.member_id === null ? null : presentMember(row),
    excerpt: row.reply_body === null ? null : createExcerpt(row.reply_body),
    read: row.is_read,
    createdAt: row.created_at,
  };
}

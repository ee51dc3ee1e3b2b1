import sql, { empty } from 'sql-template-tag';

/** Marks the member's notifications as read: those in `ids`, or all without it. */
export async function markNotificationsRead({ database }, memberId, ids) {
  await database.query(sql`
    UPDATE notifications SET is_read = true
    WHERE member_id = ${memberId} AND NOT is_read ${ids ? sql`AND id = ANY(${ids})` : empty}`);
}

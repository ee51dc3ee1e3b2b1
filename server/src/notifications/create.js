import sql from 'sql-template-tag';

const TOGGLE_COLUMN_BY_TYPE = {
  reply: sql`m.notify_reply`,
  lamp: sql`m.notify_lamp`,
  title: sql`m.notify_title`,
};

/** Notifies the asker, the followers and the author of the answered reply. */
export function notifyAboutReply(transaction, reply, now) {
  const recipientIds = sql`
    SELECT ${reply.question.authorId}::bigint
    UNION SELECT member_id FROM follows WHERE question_id = ${reply.question.id}
    UNION SELECT author_id FROM replies WHERE id = ${reply.replyToId}`;
  return insertNotifications(transaction, recipientIds, {
    type: 'reply',
    actorId: reply.authorId,
    replyId: reply.id,
    now,
  });
}

/** A unique index limits this to one notification per giver and reply. */
export function notifyAboutLamp(transaction, reply, giverId, now) {
  return insertNotifications(transaction, sql`${reply.authorId}`, {
    type: 'lamp',
    actorId: giverId,
    replyId: reply.id,
    now,
  });
}

export function notifyAboutTitle(transaction, memberId, titleId, now) {
  return insertNotifications(transaction, sql`${memberId}`, {
    type: 'title',
    titleId,
    now,
  });
}

async function insertNotifications(
  transaction,
  recipientIds,
  { type, actorId, replyId, titleId, now },
) {
  const rows = await transaction.queryRows(sql`
    INSERT INTO notifications (member_id, type, actor_id, reply_id, title_id, created_at)
    SELECT m.id, ${type}, ${actorId}, ${replyId}, ${titleId}, ${now}
    FROM members m
    WHERE m.id IN (${recipientIds}) AND m.id IS DISTINCT FROM ${actorId}
      AND m.deleted_at IS NULL AND ${TOGGLE_COLUMN_BY_TYPE[type]}
      AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = m.id AND blocked_id = ${actorId})
    ON CONFLICT DO NOTHING
    RETURNING id, member_id`);
  for (const row of rows) {
    transaction.publishAfterCommit({
      type: 'notification.created',
      memberId: row.member_id,
      notificationId: row.id,
    });
  }
}

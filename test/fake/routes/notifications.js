import { pageQuerySchema, presentPage } from '../pagination.js';
import { presentMember } from '../presentMembers.js';
import { presentExcerpt } from '../presentPosts.js';
import { publishToMember } from '../realtime.js';
import { addRecord } from '../records.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    query: pageQuerySchema,
    handle: listNotifications,
  },
];

/** Does nothing if the recipient is the actor or already has this notification. */
export function notifyMember(context, fields) {
  const { type, recipient, actor, reply } = fields;
  const key = [type, recipient.id, actor?.id, reply.id].join();
  const isDuplicate = context.notifications.some(
    notification => notification.key === key,
  );
  if (recipient === actor || isDuplicate) {
    return;
  }
  const notification = addRecord(context, context.notifications, {
    ...fields,
    key,
  });
  publishToMember(context, recipient, {
    type: 'notification.created',
    notification: presentNotification(notification),
  });
}

function listNotifications(context, { viewer, query }) {
  const notifications = context.notifications.filter(
    ({ recipient }) => recipient === viewer,
  );
  return {
    ...presentPage(notifications, query, presentNotification),
    unread: notifications.length,
  };
}

function presentNotification({ id, type, actor, reply, createdAt }) {
  return {
    id,
    type,
    targetId: reply.id,
    questionId: reply.question.id,
    actor: actor && presentMember(actor),
    excerpt: presentExcerpt(reply),
    read: false,
    createdAt,
  };
}

import { getMemberName } from './getMemberName';

/** Returns the translated `title` and `body` of a notification. */
export function formatNotification({ type, targetId, actor, excerpt }, t) {
  if (type === 'title') {
    return {
      title: t('notifications:types.title', {
        name: t(`titles:names.${targetId}`),
      }),
      body: t('notifications:titleHint'),
    };
  }
  return {
    title: actor
      ? t(`notifications:types.${type}`, { name: getMemberName(actor, t) })
      : t('notifications:aiReply'),
    body: excerpt ?? t('notifications:replyUnavailable'),
  };
}

/** @returns {import('@services/push').PushTarget} */
export function getNotificationTarget({ id, type, targetId, questionId }) {
  if (type === 'title') {
    return { notificationId: id, screen: 'TitleShop' };
  }
  return {
    notificationId: id,
    screen: 'Thread',
    params: { questionId, replyId: targetId },
  };
}

export function formatReplyCount(replyCount, t) {
  return replyCount === 0
    ? t('feed:card.noReplies')
    : t('feed:card.replies', { count: replyCount });
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '@components/common';
import { CollapseIfBlocked } from '@components/member/CollapseIfBlocked';
import { ReplyCard } from '@components/reply/ReplyCard';
import { useDeleteReply } from '@queries/replies';
import { selectMemberId } from '@store/authSlice';
import { useOpenComposer } from './composer/useOpenComposer';
import { PostMenuButton } from './PostMenuButton';
import { ReplyActions } from './ReplyActions';

/** Takes flags instead of the question, so that other replies' changes skip this row. */
export const ThreadReply = memo(function ThreadReply({
  reply,
  askerId,
  canReply,
  hasAskerResponse,
  isOutdated,
  isHighlighted,
  onQuotePress,
}) {
  const { t } = useTranslation('thread');
  const viewerId = useSelector(selectMemberId);
  const { id: replyId, questionId, author } = reply;
  const openComposer = useOpenComposer(questionId);
  const deleteReply = useDeleteReply(questionId);

  return (
    <View>
      <CollapseIfBlocked post={reply}>
        <ReplyCard
          reply={reply}
          isAsker={Boolean(askerId) && author?.id === askerId}
          onQuotePress={onQuotePress}
          menuButton={
            <PostMenuButton
              targetType="reply"
              post={reply}
              color={reply.isAi ? 'ai' : 'muted'}
              className="-mr-2.5"
              onEdit={() => openComposer('edit', replyId)}
              onDelete={() => deleteReply.mutateAsync(replyId)}
            />
          }
        >
          {isOutdated && (
            <Notice tone="neutral" icon="history" message={t('ai.outdated')} />
          )}
          {reply.status === 'visible' && (
            <ReplyActions
              reply={reply}
              isOwn={author?.id === viewerId}
              canReply={canReply}
              canSayBack={
                viewerId === askerId && reply.lit && !hasAskerResponse
              }
            />
          )}
        </ReplyCard>
      </CollapseIfBlocked>
      {isHighlighted && (
        <View
          testID="reply-highlight"
          className="pointer-events-none absolute inset-0 rounded-2xl border-2 border-action bg-action/5"
        />
      )}
    </View>
  );
});

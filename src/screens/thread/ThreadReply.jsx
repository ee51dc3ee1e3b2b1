import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '@components/common';
import { BlockedPostLine } from '@components/member/BlockedPostLine';
import { ReplyCard } from '@components/reply/ReplyCard';
import { useIsBlocked } from '@hooks/useIsBlocked';
import { useDeleteReply } from '@queries/replies';
import { selectMemberId } from '@store/authSlice';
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
  const navigation = useNavigation();
  const viewerId = useSelector(selectMemberId);
  const isBlocked = useIsBlocked(reply.author);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [reply.id]);
  const { id: replyId, questionId, author } = reply;
  const deleteReply = useDeleteReply(questionId);

  if (isBlocked && !isRevealed) {
    return <BlockedPostLine onShow={() => setIsRevealed(true)} />;
  }
  return (
    <View>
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
            onEdit={() =>
              navigation.navigate('Composer', {
                mode: 'edit',
                questionId,
                replyId,
              })
            }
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
            canSayBack={viewerId === askerId && reply.lit && !hasAskerResponse}
          />
        )}
      </ReplyCard>
      {isHighlighted && (
        <View
          testID="reply-highlight"
          className="pointer-events-none absolute inset-0 rounded-2xl border-2 border-action bg-action/5"
        />
      )}
    </View>
  );
});

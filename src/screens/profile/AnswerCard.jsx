import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@components/common';
import { BlockedPostLine } from '@components/member/BlockedPostLine';
import { ThreadLink } from '@components/question/ThreadLink';
import { ReplyCard } from '@components/reply/ReplyCard';
import { useIsBlocked } from '@hooks/useIsBlocked';

/** A reply outside its thread, with a link to its question. */
export function AnswerCard({ reply }) {
  const { t } = useTranslation('profile');
  const isBlocked = useIsBlocked(reply.author);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [reply.id]);

  if (isBlocked && !isRevealed) {
    return <BlockedPostLine onShow={() => setIsRevealed(true)} />;
  }
  return (
    <ReplyCard reply={reply}>
      {reply.lampCount > 0 && (
        <View className="flex-row">
          <Badge
            tone="lamp"
            icon="lamp-lit"
            label={t('lamps.count', { count: reply.lampCount })}
          />
        </View>
      )}
      <ThreadLink
        label={reply.questionTitle ?? t('thread:deleted')}
        questionId={reply.questionId}
        replyId={reply.id}
      />
    </ReplyCard>
  );
}

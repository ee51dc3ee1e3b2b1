import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@components/common';
import { CollapseIfBlocked } from '@components/member/CollapseIfBlocked';
import { ThreadLink } from '@components/question/ThreadLink';
import { ReplyCard } from '@components/reply/ReplyCard';

/** A reply outside its thread, with a link to its question. */
export function AnswerCard({ reply }) {
  const { t } = useTranslation('profile');
  return (
    <CollapseIfBlocked post={reply}>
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
    </CollapseIfBlocked>
  );
}

import { useTranslation } from 'react-i18next';
import { Text } from '@components/common';
import { MemberLink } from '@components/member/MemberLink';
import { PhotoStrip } from '@components/photo/PhotoStrip';
import { ThreadLink } from '@components/question/ThreadLink';
import { AnalogyContent } from '@components/reply/AnalogyContent';
import { PostText } from '@components/reply/PostText';

export function ReportedContent({ targetType, content }) {
  if (targetType === 'question') {
    return <ReportedQuestion question={content} />;
  }
  if (targetType === 'reply') {
    return <ReportedReply reply={content} />;
  }
  return <MemberLink member={content} />;
}

function ReportedQuestion({ question }) {
  const { t } = useTranslation('moderation');
  return (
    <>
      <MemberLink member={question.author} />
      <Text variant="heading">{question.title}</Text>
      <PostText text={question.body} />
      <PhotoStrip photoUrls={question.photoUrls} />
      <ThreadLink label={t('queue.openThread')} questionId={question.id} />
    </>
  );
}

function ReportedReply({ reply }) {
  const { t } = useTranslation('moderation');
  return (
    <>
      {reply.isAi ? (
        <Text variant="bodyBold" color="ai">
          {t('thread:ai.name')}
        </Text>
      ) : (
        <MemberLink member={reply.author} />
      )}
      <AnalogyContent reply={reply} />
      <ThreadLink
        label={t('queue.openThread')}
        questionId={reply.questionId}
        replyId={reply.id}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice, Text } from '@components/common';
import { MemberLink } from '@components/member/MemberLink';
import { PhotoStrip } from '@components/photo/PhotoStrip';
import { PostText } from '@components/reply/PostText';
import { PostTime } from '@components/reply/PostTime';
import { selectMemberId } from '@store/authSlice';
import { FamiliarTopics } from './FamiliarTopics';
import { FollowButton } from './FollowButton';
import { isOpenForReplies } from './questionState';

export function QuestionHeader({ question }) {
  const { t } = useTranslation('thread');
  const viewerId = useSelector(selectMemberId);

  if (question.status === 'deleted') {
    return (
      <View className="gap-2.5">
        <Text role="heading" variant="title" color="muted">
          {t('deleted')}
        </Text>
        <Notice tone="neutral" message={t('question.deleted')} />
      </View>
    );
  }
  return (
    <View className="gap-2.5">
      {question.status === 'hidden' && (
        <Notice
          tone="danger"
          icon="eye-off-outline"
          message={t('hidden.question')}
        />
      )}
      <Text selectable role="heading" variant="title">
        {question.title}
      </Text>
      <PostText text={question.body} />
      <PhotoStrip photoUrls={question.photoUrls} />
      <FamiliarTopics question={question} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <MemberLink
          member={question.author}
          detail={<PostTime post={question} />}
          className="max-w-full"
        />
        {isOpenForReplies(question) && question.author.id !== viewerId && (
          <FollowButton question={question} />
        )}
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Card, Icon, RelativeTime, Text } from '@components/common';
import { formatReplyCount } from './formatReplyCount';

/** Opens the question's thread. With `onSubjectPress`, its subject is a button. */
export function QuestionCard({ question, onSubjectPress }) {
  const navigation = useNavigation();

  function openThread() {
    navigation.navigate('Thread', {
      questionId: question.id,
      title: question.title,
    });
  }

  // Screen readers skip the outer Pressable, because a button cannot contain another.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openThread}
      className="active:opacity-70"
    >
      <Card className="gap-2">
        <View className="z-10 flex-row items-start gap-2">
          <QuestionBadges question={question} onSubjectPress={onSubjectPress} />
          <View className="py-0.5">
            <RelativeTime timestamp={question.createdAt} />
          </View>
        </View>
        <Pressable
          role="button"
          onPress={openThread}
          className="gap-2 active:opacity-70"
        >
          <Text variant="heading">{question.title}</Text>
          <ReplySummary question={question} />
        </Pressable>
      </Card>
    </Pressable>
  );
}

function QuestionBadges({ question, onSubjectPress }) {
  const { t } = useTranslation('feed');
  const subjectName = t(`subjects:${question.subject}`);

  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-1.5">
      {onSubjectPress ? (
        <Pressable
          role="button"
          aria-label={t('card.showSubject', { subject: subjectName })}
          onPress={() => onSubjectPress(question.subject)}
          className="-my-[11px] max-w-full py-[11px] active:opacity-70"
        >
          <Badge label={subjectName} />
        </Pressable>
      ) : (
        <Badge label={subjectName} />
      )}
      {question.aiStatus === 'posted' && (
        <Badge tone="ai" icon="creation" label={t('card.ai')} />
      )}
      {question.status === 'answered' && (
        <Badge tone="lamp" icon="lamp-lit" label={t('card.answered')} />
      )}
      {question.status === 'hidden' && (
        <Badge tone="danger" icon="eye-off-outline" label={t('card.hidden')} />
      )}
    </View>
  );
}

function ReplySummary({ question }) {
  const { t } = useTranslation('feed');
  const replies = formatReplyCount(question.replyCount, t);

  return (
    <View className="flex-row items-center gap-2">
      <Icon name="comment-outline" size={16} color="muted" />
      <Text variant="small" color="muted" className="flex-1">
        {question.humanReplyCount === 0
          ? t('card.waiting', { replies })
          : replies}
      </Text>
      {question.photoUrls.length > 0 && (
        <Icon name="image-outline" size={18} color="muted" />
      )}
    </View>
  );
}

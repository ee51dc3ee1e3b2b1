import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Pill, Text } from '@components/common';
import { useMemberQuestions } from '@queries/questions';
import { selectMemberId } from '@store/authSlice';

/** Offers the topics of the member's latest question that has any. */
export function RecentTopics({ selectedTopics, onSelect }) {
  const { t } = useTranslation('ask');
  const { items: questions } = useMemberQuestions(useSelector(selectMemberId));
  const latestQuestion = questions.find(
    question => question.familiarWith.length > 0,
  );
  const topics = (latestQuestion?.familiarWith ?? []).filter(
    topic => !selectedTopics.includes(topic),
  );

  if (topics.length === 0) {
    return null;
  }
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
      <Text variant="caption" color="muted">
        {t('topics.recent')}
      </Text>
      {topics.map(topic => (
        <Pill
          key={topic}
          icon="plus"
          iconColor="action"
          label={topic}
          aria-label={t('topics.addTopic', { topic })}
          onPress={() => onSelect(topic)}
        />
      ))}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '@components/common';
import { getMemberName } from '@utils/getMemberName';

export function FamiliarTopics({ question }) {
  const { t } = useTranslation('thread');

  if (question.familiarWith.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Text variant="caption" color="muted" className="max-w-full">
        {t('question.knows', { name: getMemberName(question.author, t) })}
      </Text>
      {question.familiarWith.map(topic => (
        <Badge key={topic} label={topic} />
      ))}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  StackScreen,
  Text,
} from '@components/common';

export function ThreadLoading({ query, title }) {
  return (
    <StackScreen>
      <ScrollView contentContainerClassName="grow gap-4 px-4">
        {Boolean(title) && (
          <Text role="heading" variant="title">
            {title}
          </Text>
        )}
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <LoadingState cardCount={3} />
        )}
      </ScrollView>
    </StackScreen>
  );
}

export function QuestionGone() {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  return (
    <StackScreen>
      <EmptyState
        icon="comment-off-outline"
        title={t('gone.question')}
        message={t('gone.reason')}
        action={{
          label: t('gone.back'),
          variant: 'tonal',
          onPress: () => navigation.goBack(),
        }}
      />
    </StackScreen>
  );
}

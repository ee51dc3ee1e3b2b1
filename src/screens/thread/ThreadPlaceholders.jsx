import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  QueryPlaceholder,
  StackScreen,
  Text,
} from '@components/common';
import { ComposerBar } from './ComposerBar';

export function ThreadLoading({ query, title }) {
  return (
    <StackScreen>
      <ScrollView contentContainerClassName="grow gap-4 px-4">
        {Boolean(title) && (
          <Text role="heading" variant="title">
            {title}
          </Text>
        )}
        <QueryPlaceholder query={query} />
      </ScrollView>
    </StackScreen>
  );
}

/** The state of the next page. After the last page, it leaves room for "Say it back". */
export function ThreadFooter({ hasNextPage, error, onRetry }) {
  if (!hasNextPage) {
    return <View className="min-h-14" />;
  }
  return error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <LoadingState cardCount={1} className="px-4 pb-2.5" />
  );
}

export function QuestionGone({ questionId }) {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  return (
    <StackScreen hasBottomInset={false}>
      <ScrollView contentContainerClassName="grow">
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
      </ScrollView>
      <ComposerBar questionId={questionId} />
    </StackScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, PaginatedList, StackScreen } from '@components/common';
import { useMe } from '@queries/me';
import { useLitAnswers, useMemberAnswers } from '@queries/members';
import { useMemberQuestions } from '@queries/questions';
import { renderAnswer, renderQuestion } from './postRenderers';

export function MyQuestionsScreen() {
  const questions = useMemberQuestions(useMe().id);
  return (
    <PostListScreen
      keyPrefix="myQuestions"
      list={questions}
      renderItem={renderQuestion}
      emptyActionTab="Ask"
    />
  );
}

export function MyAnswersScreen() {
  const answers = useMemberAnswers(useMe().id);
  return (
    <PostListScreen
      keyPrefix="myAnswers"
      list={answers}
      renderItem={renderAnswer}
      emptyActionTab="Feed"
    />
  );
}

export function LitAnswersScreen() {
  const answers = useLitAnswers();
  return (
    <PostListScreen
      keyPrefix="litAnswers"
      list={answers}
      renderItem={renderAnswer}
      emptyActionTab="Feed"
    />
  );
}

function PostListScreen({ keyPrefix, list, renderItem, emptyActionTab }) {
  const { t } = useTranslation('profile', { keyPrefix });
  const navigation = useNavigation();
  const emptyAction = {
    label: t('emptyAction'),
    onPress: () => navigation.popTo('Tabs', { screen: emptyActionTab }),
  };

  return (
    <StackScreen title={t('title')}>
      <PaginatedList
        list={list}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={emptyAction}
          />
        }
      />
    </StackScreen>
  );
}

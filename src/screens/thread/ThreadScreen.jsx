import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@components/common';
import { useThread } from '@queries/thread/useThread';
import { useServices } from '@services/ServicesProvider';
import { ComposerBar } from './ComposerBar';
import { QuestionMenuButton } from './QuestionMenuButton';
import { ThreadList } from './ThreadList';
import { QuestionGone, ThreadLoading } from './ThreadPlaceholders';

/** Params: `questionId`, a `replyId` to scroll to, and a `title` to show while loading. */
export function ThreadScreen({ route }) {
  // A notification can point the open screen at another question.
  return <Thread key={route.params.questionId} {...route.params} />;
}

function Thread({ questionId, replyId, title }) {
  const { t } = useTranslation('thread');
  const { realtime } = useServices();
  const query = useThread(questionId, replyId);
  const [isQuestionVisible, setIsQuestionVisible] = useState(true);

  useFocusEffect(
    useCallback(() => realtime.subscribe(questionId), [realtime, questionId]),
  );

  if (query.data === null) {
    return <QuestionGone questionId={questionId} />;
  }
  if (!query.data) {
    return <ThreadLoading query={query} title={title} />;
  }

  const { question } = query.data;
  const isTitleInHeader = !isQuestionVisible && question.status !== 'deleted';
  return (
    <StackScreen
      title={
        isTitleInHeader ? question.title : t(`subjects:${question.subject}`)
      }
      actions={
        question.status !== 'deleted' && (
          <QuestionMenuButton question={question} />
        )
      }
      hasBottomInset={false}
    >
      <ThreadList
        query={query}
        onQuestionVisibilityChange={setIsQuestionVisible}
      />
      <ComposerBar questionId={questionId} question={question} />
    </StackScreen>
  );
}

import { canEditQuestion } from '@lamplike/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '@components/common';
import { useSavedDraft } from '@hooks/drafts/useSavedDraft';
import { useDeleteQuestion } from '@queries/thread/useDeleteQuestion';
import { useServices } from '@services/ServicesProvider';
import { PostMenuButton } from './PostMenuButton';

export function QuestionMenuButton({ question }) {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const { api } = useServices();
  const showToast = useToast();
  const deletion = useDeleteQuestion(question.id);
  const hasDraft = useSavedDraft(`question-edit/${question.id}`) !== null;

  function openEditor() {
    // An unsent edit stays reachable, so that its text can be copied.
    if (hasDraft || canEditQuestion(question, api.getServerNow())) {
      navigation.navigate('EditQuestion', { questionId: question.id });
    } else {
      showToast({ message: t('errors:codes.edit_window_closed') });
    }
  }

  async function deleteQuestion() {
    await deletion.mutateAsync();
    showToast({ tone: 'success', message: t('menu.question.deleted') });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <PostMenuButton
      targetType="question"
      post={question}
      className="-mr-1.5"
      onEdit={openEditor}
      onDelete={deleteQuestion}
    />
  );
}

import { canEditQuestion } from '@lamplike/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormScrollView,
  Notice,
  StackScreen,
} from '@components/common';
import { DraftStatus } from '@components/draft/DraftStatus';
import { useDraftForm } from '@hooks/drafts/useDraftForm';
import { createAttachedPhotos } from '@hooks/drafts/useDraftPhotos';
import { useSubmitDraft } from '@hooks/drafts/useSubmitDraft';
import { useServerNow } from '@hooks/useServerNow';
import { useQuestionMutations } from '@queries/questionMutations';
import { useThread } from '@queries/thread/useThread';
import { QuestionFields } from './QuestionFields';
import { questionFormSchema } from './questionFormSchema';

/** Opens from the question's thread, so the question is already cached. */
export function EditQuestionScreen({ route, navigation }) {
  const { t } = useTranslation('ask');
  const { data: thread } = useThread(route.params.questionId);
  // A snapshot, because `thread` becomes null if the question is deleted.
  const [question] = useState(() => thread.question);
  const now = useServerNow();
  const draft = useDraftForm({
    draftName: `question-edit/${question.id}`,
    schema: questionFormSchema,
    defaultValues: createFormValues(question),
  });
  const { submitDraft, isSubmitting } = useSubmitDraft(draft, {
    ...useQuestionMutations(),
    postId: question.id,
    onSubmitted: () => navigation.goBack(),
  });
  const isEditable = thread !== null && canEditQuestion(thread.question, now);

  return (
    <StackScreen
      isModal
      title={t('edit.title')}
      actions={
        <Button
          label={t('edit.save')}
          isCompact
          isDisabled={draft.status === 'empty'}
          isLoading={isSubmitting}
          onPress={submitDraft}
        />
      }
    >
      {!isEditable && (
        <Notice
          tone="danger"
          message={t('edit.closed')}
          className="mx-4 mb-2"
        />
      )}
      {!draft.isLoading && (
        <FormScrollView>
          <QuestionFields draft={draft} />
          <DraftStatus draft={draft} onDiscarded={() => navigation.goBack()} />
        </FormScrollView>
      )}
    </StackScreen>
  );
}

function createFormValues({ title, body, subject, familiarWith, photoUrls }) {
  const photos = createAttachedPhotos(photoUrls);
  return { title, body, subject, familiarWith, topicInput: '', photos };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormScrollView, TabScreen } from '@components/common';
import { DraftStatus } from '@components/draft/DraftStatus';
import { SuspensionNotice } from '@components/member/SuspensionNotice';
import { useDraftForm } from '@hooks/drafts/useDraftForm';
import { useSubmitDraft } from '@hooks/drafts/useSubmitDraft';
import { useQuestionMutations } from '@queries/questionMutations';
import { AiNotice } from './AiNotice';
import { QuestionFields } from './QuestionFields';
import { questionFormSchema } from './questionFormSchema';
import { SimilarQuestions } from './SimilarQuestions';
import { useSuggestedTitle } from './useSuggestedTitle';

const EMPTY_VALUES = {
  title: '',
  body: '',
  subject: null,
  familiarWith: [],
  topicInput: '',
  photos: [],
};

export function AskScreen({ navigation }) {
  const { t } = useTranslation('ask');
  const draft = useDraftForm({
    draftName: 'question',
    schema: questionFormSchema,
    defaultValues: EMPTY_VALUES,
  });
  const { submitDraft, isSubmitting } = useSubmitDraft(draft, {
    ...useQuestionMutations(),
    onSubmitted: openQuestion,
  });
  // A key of the form, so the next question starts at the top with no field open.
  const [askedQuestionId, setAskedQuestionId] = useState(null);
  useSuggestedTitle(draft);

  function openQuestion({ id: questionId }) {
    setAskedQuestionId(questionId);
    // Going back from the thread leads to the Feed instead of an empty form.
    navigation.navigate('Feed', { askedQuestionId: questionId });
    navigation.navigate('Thread', { questionId });
  }

  return (
    <TabScreen
      title={t('common:tabs.Ask')}
      actions={
        <Button
          label={t('post')}
          isCompact
          isLoading={isSubmitting}
          onPress={submitDraft}
        />
      }
    >
      {!draft.isLoading && (
        <FormScrollView key={askedQuestionId}>
          <SuspensionNotice />
          <QuestionFields
            draft={draft}
            titleFooter={<SimilarQuestions control={draft.form.control} />}
          />
          <AiNotice />
          <DraftStatus draft={draft} />
        </FormScrollView>
      )}
    </TabScreen>
  );
}

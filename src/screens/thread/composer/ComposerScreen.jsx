import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  Button,
  FormScrollView,
  Notice,
  StackScreen,
} from '@components/common';
import { DraftStatus } from '@components/draft/DraftStatus';
import { ReferenceCard } from './ReferenceCard';
import { ReplyFields } from './ReplyFields';
import { createQuote } from './replyForm';
import { ReplyPreview } from './ReplyPreview';
import { useComposer } from './useComposer';
import { useComposerTarget } from './useComposerTarget';

/**
 * Params: `questionId`, `mode` and `replyId`. The modes `answer` and `followUp` take
 * no `replyId`; `reply`, `buildOn` and `sayBack` answer it; `edit` changes it.
 */
export function ComposerScreen({ route, navigation }) {
  const { t } = useTranslation('composer');
  const { mode } = route.params;
  const { question, parentReply, editedReply, noticeName } = useComposerTarget(
    route.params,
  );
  const { draft, submitDraft, isSubmitting } = useComposer(
    route.params,
    editedReply,
  );
  const quote = parentReply ? createQuote(parentReply) : editedReply?.replyTo;
  const [isPreviewing, setIsPreviewing] = useState(false);

  function togglePreview() {
    Keyboard.dismiss();
    setIsPreviewing(!isPreviewing);
  }

  function handleSubmit() {
    // Errors show beside their fields.
    setIsPreviewing(false);
    submitDraft();
  }

  const actions = (
    <>
      <Button
        variant="text"
        isCompact
        label={t(isPreviewing ? 'preview.hide' : 'preview.show')}
        onPress={togglePreview}
      />
      <Button
        isCompact
        label={t(mode === 'edit' ? 'save' : 'post')}
        isLoading={isSubmitting}
        className="mr-1"
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <StackScreen
      isModal
      title={t(`modes.${mode}.title`)}
      actions={!draft.isLoading && actions}
    >
      {!draft.isLoading && (
        <FormScrollView>
          {noticeName && <Notice message={t(`notices.${noticeName}`)} />}
          {isPreviewing && (
            <ReplyPreview
              control={draft.form.control}
              question={question}
              quote={quote}
            />
          )}
          <View
            className={isPreviewing ? 'hidden' : 'gap-4'}
            aria-hidden={isPreviewing}
          >
            <ReferenceCard question={question} parentReply={parentReply} />
            <ReplyFields draft={draft} mode={mode} />
            <DraftStatus
              draft={draft}
              onDiscarded={() => navigation.goBack()}
            />
          </View>
        </FormScrollView>
      )}
    </StackScreen>
  );
}

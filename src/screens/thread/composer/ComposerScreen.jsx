import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button, FormScrollView, StackScreen } from '@components/common';
import { DraftStatus } from '@components/draft/DraftStatus';
import { ReferenceCard } from './ReferenceCard';
import { ReplyFields } from './ReplyFields';
import { ReplyPreview } from './ReplyPreview';
import { useComposer } from './useComposer';

/**
 * Params: `questionId`; `mode`, one of `answer`, `reply`, `buildOn`, `sayBack` and
 * `edit`; and, except for `answer`, the `replyId` that is answered or edited.
 */
export function ComposerScreen({ route }) {
  const { t } = useTranslation('composer');
  const { mode } = route.params;
  const { question, parentReply, quote, draft, submitDraft, isSubmitting } =
    useComposer(route.params);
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
            <DraftStatus draft={draft} />
          </View>
        </FormScrollView>
      )}
    </StackScreen>
  );
}

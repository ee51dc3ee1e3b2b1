import { createExcerpt } from '@lamplike/rules';
import { useTranslation } from 'react-i18next';
import { Button, useActionMenu } from '@components/common';
import { useOpenComposer } from './composer/useOpenComposer';

/** Opens one of `drafts`, which come from useThreadDrafts. */
export function DraftsButton({ questionId, drafts }) {
  const { t } = useTranslation('thread');
  const openComposer = useOpenComposer(questionId);
  const showActionMenu = useActionMenu();
  const label = t('bar.drafts', { count: drafts.length });

  function handlePress() {
    const actions = drafts.map(({ mode, replyId, values }) => ({
      icon: mode === 'reply' ? 'reply' : 'pencil-outline',
      label:
        createExcerpt(`${values.analogyLead} ${values.body}`) ||
        t(`composer:modes.${mode}.title`),
      onPress: () => openComposer(mode, replyId),
    }));
    if (actions.length === 1) {
      actions[0].onPress();
    } else {
      showActionMenu({ title: label, actions });
    }
  }

  return (
    <Button variant="text" isCompact label={label} onPress={handlePress} />
  );
}

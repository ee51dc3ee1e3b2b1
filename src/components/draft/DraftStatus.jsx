import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text, useConfirm } from '@components/common';

/** Shows whether a draft from useDraftForm is stored, with a button that discards it. */
export function DraftStatus({ draft, onDiscarded }) {
  const { t } = useTranslation('ask');
  const requestConfirmation = useConfirm();
  const { isSubmitting } = useFormState({ control: draft.form.control });

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('draft.discardTitle'),
      message: t('draft.discardMessage'),
      confirmLabel: t('draft.discard'),
      cancelLabel: t('draft.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await draft.clearDraft();
      onDiscarded?.();
    }
  }

  if (draft.isLoading || draft.status === 'empty') {
    return null;
  }
  const hasFailed = draft.status === 'failed';
  const color = hasFailed ? 'danger' : 'muted';
  return (
    <View className="flex-row items-center gap-2">
      <Icon
        name={hasFailed ? 'alert-circle-outline' : 'check'}
        size={18}
        color={color}
      />
      <Text
        role={hasFailed ? 'alert' : undefined}
        variant="caption"
        color={color}
        className="flex-1"
      >
        {t(hasFailed ? 'draft.failed' : 'draft.saved')}
      </Text>
      <Button
        label={t('draft.discard')}
        aria-label={t('draft.discardLabel')}
        variant="text"
        isCompact
        // A discard cannot recall a submission that has started.
        isDisabled={isSubmitting}
        className="-mr-2"
        onPress={confirmDiscard}
      />
    </View>
  );
}

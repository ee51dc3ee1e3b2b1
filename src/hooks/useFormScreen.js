import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '@components/common';
import { useFormSubmit } from './useFormSubmit';

/**
 * Returns the submit handler of a stack screen whose `form` keeps no draft. The
 * screen closes after `onSubmit` succeeds, and asks before discarding changes.
 */
export function useFormScreen(form, { onSubmit, successMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return useFormSubmit(form, async values => {
    await onSubmit(values);
    showToast({ tone: 'success', message: successMessage });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
}

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionMenu, useToast } from '@components/common';
import { useErrorToast } from '../useErrorToast';
import { PhotoUploadError } from './useDraftPhotos';

/** Shows the outcome of sending a draft. `mode` is `post` or `edit`. */
export function useSubmitFeedback(mode) {
  const { t } = useTranslation('ask');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const showActionMenu = useActionMenu();
  const hasFailedRef = useRef(false);

  function showFailure(error, onRetry) {
    hasFailedRef.current = true;
    const failureName = getFailureName(error);
    if (!failureName) {
      showErrorToast(error, onRetry);
      return;
    }
    const retryAction = { label: t('common:retry'), onPress: onRetry };
    showToast({
      tone: 'error',
      message: t(`submit.${mode}.${failureName}`),
      action: error.cause?.isRefusal ? undefined : retryAction,
    });
  }

  function showAlreadyPosted({ onUpdate, onPostAsNew }) {
    showActionMenu({
      title: t('alreadyPosted.title'),
      actions: [
        {
          icon: 'pencil-outline',
          label: t('alreadyPosted.update'),
          onPress: onUpdate,
        },
        {
          icon: 'plus',
          label: t('alreadyPosted.postAsNew'),
          onPress: onPostAsNew,
        },
      ],
    });
  }

  /** An ordinary success needs no toast, because the next screen shows the post. */
  function showSuccess({ hasLaterChanges, isFocused }) {
    if (hasLaterChanges) {
      showToast({ message: t('submit.changesKept') });
    } else if (hasFailedRef.current || !isFocused) {
      showToast({ tone: 'success', message: t(`submit.${mode}.succeeded`) });
    }
    hasFailedRef.current = false;
  }

  return { showFailure, showAlreadyPosted, showSuccess };
}

function getFailureName(error) {
  if (error instanceof PhotoUploadError) {
    return error.cause.code === 'offline' ? 'offline' : 'photoFailed';
  }
  if (error.code === 'offline') {
    return 'offline';
  }
  return error.isUnconfirmed ? 'unconfirmed' : null;
}

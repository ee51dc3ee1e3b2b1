import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@components/common/overlays/ToastProvider';
import { getErrorMessage } from '@utils/getErrorMessage';

/** Returns `showErrorToast(error, onRetry)`. A refusal gets no Retry action. */
export function useErrorToast() {
  const { t } = useTranslation();
  const showToast = useToast();

  return useCallback(
    (error, onRetry) => {
      const canRetry = onRetry && !error.isRefusal;
      showToast({
        tone: 'error',
        message: getErrorMessage(error, t),
        action: canRetry ? { label: t('retry'), onPress: onRetry } : undefined,
      });
    },
    [showToast, t],
  );
}

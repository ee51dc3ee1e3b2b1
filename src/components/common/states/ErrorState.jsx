import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@utils/getErrorMessage';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const retryAction = {
    label: t('retry'),
    variant: 'tonal',
    onPress: () => onRetry(),
  };

  return (
    <EmptyState
      icon={error.isRefusal ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={t('loadFailed')}
      message={getErrorMessage(error, t)}
      action={error.isRefusal ? undefined : retryAction}
    />
  );
}

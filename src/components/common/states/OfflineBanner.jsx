import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@hooks/useIsOnline';
import { Notice } from './Notice';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={t('offlineBanner')}
      className="mx-4 mb-2"
    />
  );
}

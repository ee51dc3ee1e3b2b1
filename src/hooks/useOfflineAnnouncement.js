import { useTranslation } from 'react-i18next';
import { useAnnouncement } from './useAnnouncement';
import { useIsOnline } from './useIsOnline';

/** Announces the offline banner once, although every mounted screen shows it. */
export function useOfflineAnnouncement() {
  const { t } = useTranslation();
  useAnnouncement(useIsOnline() ? null : t('offlineBanner'));
}

import { useTranslation } from 'react-i18next';
import { TabScreen } from '@components/common';

export function WeeklyScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.Weekly')} />;
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '@components/common';
import { useRefetchOnFocus } from '@hooks/useRefetchOnFocus';
import { useHasOpenReportsQuery } from '@queries/moderation';

export function ModeratorQueueRow() {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const hasOpenReportsQuery = useHasOpenReportsQuery();
  useRefetchOnFocus(hasOpenReportsQuery);

  return (
    <Row
      icon="shield-outline"
      label={t('queue.title')}
      accessory={
        hasOpenReportsQuery.data ? (
          <Badge tone="danger" label={t('queue.hasOpenReports')} />
        ) : undefined
      }
      onPress={() => navigation.navigate('ModeratorQueue')}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useServerNow } from '@hooks/useServerNow';
import { formatRelativeTime } from '@utils/formatRelativeTime';
import { Text } from './Text';

export function RelativeTime({ timestamp }) {
  const { i18n } = useTranslation();
  const now = useServerNow();
  return (
    <Text variant="caption" color="muted">
      {formatRelativeTime(timestamp, now, i18n)}
    </Text>
  );
}

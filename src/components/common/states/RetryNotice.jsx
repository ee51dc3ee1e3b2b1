import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { Notice } from './Notice';

/** Reports a failed request beside the cached content that stays on screen. */
export function RetryNotice({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <View className="mx-4 flex-row flex-wrap items-center justify-end gap-x-1 py-1">
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message={message}
        className="grow basis-48"
      />
      <Button variant="text" isCompact label={t('retry')} onPress={onRetry} />
    </View>
  );
}

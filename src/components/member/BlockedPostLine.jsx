import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@components/common';

export function BlockedPostLine({ onShow }) {
  const { t } = useTranslation('thread');
  return (
    <View className="flex-row items-center gap-2 rounded-2xl border border-line pl-4 pr-2">
      <Icon name="account-cancel-outline" size={18} color="muted" />
      <Text variant="small" color="muted" className="flex-1">
        {t('blocked.line')}
      </Text>
      <Button
        variant="text"
        isCompact
        label={t('blocked.show')}
        onPress={onShow}
      />
    </View>
  );
}

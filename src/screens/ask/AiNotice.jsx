import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '@components/common';

export function AiNotice() {
  const { t } = useTranslation('ask');
  return (
    <Card tone="ai" className="flex-row items-center gap-3">
      <Icon name="creation" color="ai" />
      <View className="flex-1 gap-0.5">
        <Text variant="smallBold">{t('aiNotice.title')}</Text>
        <Text variant="caption" color="muted">
          {t('aiNotice.message')}
        </Text>
      </View>
    </Card>
  );
}

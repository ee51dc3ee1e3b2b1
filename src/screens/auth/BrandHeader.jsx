import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@components/common';
import { useThemeColors } from '@hooks/useThemeColors';

export function BrandHeader() {
  const { t } = useTranslation('auth');
  const colors = useThemeColors();
  const glowStyle = { boxShadow: `0 0 32px -8px ${colors.lamp}` };

  return (
    <View className="mt-auto items-center pb-4 pt-8">
      <View
        className="mb-3 h-[88px] w-[88px] items-center justify-center rounded-full bg-lamp-soft"
        style={glowStyle}
      >
        <Icon name="lamp-lit" size={54} color="lamp" />
      </View>
      <Text role="heading" variant="display">
        {t('common:appName')}
      </Text>
      <Text color="muted" className="text-center">
        {t('tagline')}
      </Text>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@components/common';
import { useOpenLegalPage } from '@hooks/useOpenLegalPage';

const PAGE_NAMES = ['terms', 'privacy'];

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const openLegalPage = useOpenLegalPage();

  return (
    <View className="mt-auto flex-row flex-wrap justify-center">
      {PAGE_NAMES.map(pageName => (
        <Pressable
          key={pageName}
          role="link"
          onPress={() => openLegalPage(pageName)}
          className="min-h-11 justify-center px-3 active:opacity-70"
        >
          <Text variant="caption" color="muted" className="underline">
            {t(pageName)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

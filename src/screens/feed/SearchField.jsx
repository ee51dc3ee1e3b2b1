import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { TextBox } from '@components/common';
import { useIsNarrow } from '@hooks/useIsNarrow';

export function SearchField({ value, onChangeText, onClose }) {
  const { t } = useTranslation('feed');
  const isNarrow = useIsNarrow();

  // The Feed is the first screen, so Android's back button would exit the app.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View className="px-4 pb-1.5">
      <TextBox
        autoFocus
        role="searchbox"
        icon="magnify"
        aria-label={t('search.label')}
        placeholder={t(isNarrow ? 'search.open' : 'search.label')}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        clearButtonMode="always"
        enterKeyHint="search"
      />
    </View>
  );
}

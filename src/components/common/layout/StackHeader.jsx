import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

/** `isModal` replaces the back arrow with a close chevron. */
export function StackHeader({ title, actions, isModal = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-14 flex-row items-center gap-1 py-1 pl-1.5 pr-3">
      <IconButton
        icon={isModal ? 'chevron-down' : 'arrow-left'}
        label={t(isModal ? 'close' : 'back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {Boolean(title) && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

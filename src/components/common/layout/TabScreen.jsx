import { View } from 'react-native';
import { Text } from '../display/Text';
import { OfflineBanner } from '../states/OfflineBanner';
import { Screen } from './Screen';

export function TabScreen({ title, actions, children }) {
  return (
    <Screen hasBottomInset={false}>
      <View className="min-h-16 flex-row items-center gap-1 px-4 pb-1 pt-3">
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.3}
          className="grow"
        >
          {title}
        </Text>
        {actions}
      </View>
      <OfflineBanner />
      {children}
    </Screen>
  );
}

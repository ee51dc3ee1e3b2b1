import { View } from 'react-native';
import { FormScrollView, Screen, StackHeader, Text } from '@components/common';

/** The layout of one sign-in step. `exitAction` replaces the back button. */
export function AuthStep({ title, description, exitAction, children }) {
  return (
    <Screen>
      {exitAction ? (
        <View className="min-h-14 items-end justify-center px-4">
          {exitAction}
        </View>
      ) : (
        <StackHeader />
      )}
      <FormScrollView className="mx-2">
        <View className="mb-2 gap-2">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="muted">{description}</Text>
        </View>
        {children}
      </FormScrollView>
    </Screen>
  );
}

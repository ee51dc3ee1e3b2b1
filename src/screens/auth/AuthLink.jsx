import { View } from 'react-native';
import { Button, Text } from '@components/common';

/** Leads from sign-in to sign-up, or back. */
export function AuthLink({ prompt, label, onPress }) {
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text variant="small" color="muted">
        {prompt}
      </Text>
      <Button variant="text" isCompact label={label} onPress={onPress} />
    </View>
  );
}

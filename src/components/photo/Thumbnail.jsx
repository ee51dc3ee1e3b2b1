import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/common';

/** A square photo. An icon shows in its place until it loads, and if it cannot. */
export function Thumbnail({ source, children }) {
  return (
    <View className="aspect-square items-center justify-center overflow-hidden rounded-xl border border-line bg-line">
      <Icon name="image-outline" size={28} color="muted" />
      <Image
        source={source}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

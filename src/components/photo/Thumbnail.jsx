import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/common';

/** A square photo. An icon shows in its place until it loads, and if it cannot. */
export function Thumbnail({ source, children }) {
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View className="aspect-square items-center justify-center overflow-hidden rounded-xl border border-line bg-line">
      {isLoaded ? (
        // A local PNG can be transparent. The server flattens it onto white.
        <View style={[StyleSheet.absoluteFill, styles.background]} />
      ) : (
        <Icon name="image-outline" size={28} color="muted" />
      )}
      <Image
        source={source}
        accessibilityLabel=""
        contentFit="cover"
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { backgroundColor: 'white' } });

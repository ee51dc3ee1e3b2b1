import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useThemeColors } from '@hooks/useThemeColors';
import { usePhotoSource } from '@queries/photos';

/** Takes the photo's own shape within `viewportSize`, so panning stops at its edges. */
export function ViewerPhoto({ photoUrl, label, viewportSize, onError }) {
  const colors = useThemeColors();
  const source = usePhotoSource(photoUrl, 'full');
  const [aspectRatio, setAspectRatio] = useState(null);

  return (
    <View
      className="justify-center"
      style={
        aspectRatio ? fitContainer(aspectRatio, viewportSize) : viewportSize
      }
    >
      {!aspectRatio && <ActivityIndicator aria-hidden color={colors.muted} />}
      <Image
        accessible
        accessibilityLabel={label}
        source={source}
        contentFit="contain"
        // The default decodes at the view's size, which blurs when zoomed.
        allowDownscaling={false}
        onLoad={({ source: { width, height } }) =>
          setAspectRatio(width / height)
        }
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

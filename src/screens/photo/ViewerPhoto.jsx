import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useThemeColors } from '@hooks/useThemeColors';
import { usePhotoSource } from '@queries/photos';

/**
 * Takes the photo's own shape within `viewportSize`, so panning stops at its
 * edges. The cached thumbnail shows until the full size loads.
 */
export function ViewerPhoto({
  photoUrl,
  label,
  viewportSize,
  hasFailed,
  onError,
}) {
  const colors = useThemeColors();
  const thumbnailSource = usePhotoSource(photoUrl, 'thumb');
  const fullSource = usePhotoSource(photoUrl, 'full');
  const [aspectRatio, setAspectRatio] = useState(null);

  function handleLoad({ source: { width, height } }) {
    setAspectRatio(width / height);
  }

  return (
    <View
      className="justify-center"
      style={
        aspectRatio ? fitContainer(aspectRatio, viewportSize) : viewportSize
      }
    >
      {!aspectRatio && !hasFailed && (
        <ActivityIndicator aria-hidden color={colors.muted} />
      )}
      <Image
        accessibilityLabel=""
        source={thumbnailSource}
        contentFit="contain"
        onLoad={handleLoad}
        style={StyleSheet.absoluteFill}
      />
      <Image
        accessible
        accessibilityLabel={label}
        source={fullSource}
        contentFit="contain"
        // The default decodes at the view's size, which blurs when zoomed.
        allowDownscaling={false}
        onLoad={handleLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

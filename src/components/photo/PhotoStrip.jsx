import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { usePhotoSource } from '@queries/photos';
import { Thumbnail } from './Thumbnail';

/** A post's thumbnails. Each opens the photo viewer. */
export function PhotoStrip({ photoUrls }) {
  if (photoUrls.length === 0) {
    return null;
  }
  return (
    <View className="flex-row gap-2">
      {photoUrls.map((photoUrl, index) => (
        <PhotoButton key={photoUrl} photoUrls={photoUrls} index={index} />
      ))}
    </View>
  );
}

function PhotoButton({ photoUrls, index }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const source = usePhotoSource(photoUrls[index], 'thumb');

  return (
    <Pressable
      role="button"
      aria-label={t('open', { number: index + 1, total: photoUrls.length })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })
      }
      className="w-24 shrink active:opacity-70"
    >
      <Thumbnail source={source} />
    </Pressable>
  );
}

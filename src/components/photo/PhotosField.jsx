import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError, FieldLabel, Pill } from '@components/common';
import { getPhotoId } from '@hooks/drafts/useDraftPhotos';
import { usePickPhotos } from '@queries/photos';
import { DraftPhotoTile } from './DraftPhotoTile';
import { PickerErrorHint } from './PickerErrorHint';

const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'image-outline' };

/** Adds, shows and removes the photos of a draft from useDraftForm. */
export function PhotosField({ draft, maxCount }) {
  const { t } = useTranslation('photos');
  const photos = useWatch({ control: draft.form.control, name: 'photos' });
  const { uploadsByFileName, addPhotos, removePhoto, startUpload } =
    draft.photos;
  const picker = usePickPhotos(addPhotos);
  const remainingCount = maxCount - photos.length;
  const uploadError = photos
    .map(photo => uploadsByFileName[photo.fileName]?.error)
    .find(Boolean);

  return (
    <View className="gap-1.5">
      <FieldLabel
        label={t('label')}
        note={t('common:counter', { current: photos.length, max: maxCount })}
      />
      {photos.length > 0 && (
        <View className="flex-row gap-3 pr-2 pt-2">
          {photos.map((photo, index) => (
            <DraftPhotoTile
              key={getPhotoId(photo)}
              photo={photo}
              upload={uploadsByFileName[photo.fileName]}
              number={index + 1}
              onRetry={() => startUpload(photo.fileName)}
              onRemove={() => removePhoto(photo)}
            />
          ))}
        </View>
      )}
      <FieldError error={uploadError && { message: uploadError.code }} />
      {remainingCount > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Pill
              key={source}
              icon={icon}
              label={t(`sources.${source}`)}
              isDisabled={picker.isPending}
              onPress={() =>
                picker.mutate({ source, maxCount: remainingCount })
              }
            />
          ))}
        </View>
      )}
      {picker.error && <PickerErrorHint error={picker.error} />}
    </View>
  );
}

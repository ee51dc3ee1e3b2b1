import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@components/common';
import { useDraftPhotoSource } from '@queries/photos';
import { Thumbnail } from './Thumbnail';

/** `upload` is the photo's entry in `uploadsByFileName`. `number` starts at 1. */
export function DraftPhotoTile({ photo, upload, number, onRetry, onRemove }) {
  const { t } = useTranslation('photos');
  const source = useDraftPhotoSource(photo);
  const isUploading = upload?.progress !== undefined;

  return (
    <View className="w-24 shrink">
      <Thumbnail source={source}>
        {isUploading && (
          <UploadProgress
            label={t('uploading', { number })}
            progress={upload.progress}
          />
        )}
        {!isUploading && !photo.url && (
          <RetryButton label={t('retry', { number })} onPress={onRetry} />
        )}
      </Thumbnail>
      <Pressable
        role="button"
        aria-label={t('remove', { number })}
        onPress={onRemove}
        className="absolute -right-2 -top-2 h-11 w-11 items-end active:opacity-70"
      >
        <View className="rounded-full border-2 border-page bg-ink p-1">
          <Icon name="close" size={16} color="page" />
        </View>
      </Pressable>
    </View>
  );
}

function UploadProgress({ label, progress }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="absolute inset-0 justify-end gap-1 bg-card/80 p-2"
    >
      <Text variant="captionBold" maxFontSizeMultiplier={1.4}>
        {percent}%
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-muted/40">
        <View className="h-full bg-action" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}

/** Leaves the photo visible: a draft written offline keeps this state for long. */
function RetryButton({ label, onPress }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute inset-0 justify-end active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center justify-center gap-x-1 bg-action-soft py-1">
        <Icon name="cloud-upload-outline" size={16} color="action" />
        <Text variant="captionBold" color="action" maxFontSizeMultiplier={1.4}>
          {t('retry')}
        </Text>
      </View>
    </Pressable>
  );
}

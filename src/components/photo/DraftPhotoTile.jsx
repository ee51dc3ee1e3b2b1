import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@components/common';
import { useDraftPhotoSource } from '@queries/photos';
import { Thumbnail } from './Thumbnail';

// The server refused the file itself, so a retry cannot succeed.
const INVALID_FILE_STATUSES = [400, 413];

/** `upload` is the photo's entry in `uploadsByFileName`. `number` starts at 1. */
export function DraftPhotoTile({ photo, upload, number, onRetry, onRemove }) {
  const { t } = useTranslation('photos');
  const source = useDraftPhotoSource(photo);

  return (
    <View className="w-24 shrink">
      <Thumbnail source={source}>
        {!photo.url && (
          <UploadStatus upload={upload} number={number} onRetry={onRetry} />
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

function UploadStatus({ upload, number, onRetry }) {
  const { t } = useTranslation('photos');

  if (upload?.progress !== undefined) {
    return (
      <UploadProgress
        label={t('uploading', { number })}
        progress={upload.progress}
      />
    );
  }
  if (INVALID_FILE_STATUSES.includes(upload?.error?.status)) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('invalid', { number })}
        className="absolute inset-0 items-center justify-center bg-danger-soft/90"
      >
        <Icon name="alert-circle-outline" size={28} color="danger" />
      </View>
    );
  }
  return <RetryButton label={t('retry', { number })} onPress={onRetry} />;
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

/** Leaves the photo visible, because an offline draft stays in this state. */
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

import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, Notice } from '@components/common';

/** Explains a PhotoPickerError. A denied permission gets a link to the system settings. */
export function PickerErrorHint({ error }) {
  const { t } = useTranslation('photos');
  return (
    <View>
      <Notice
        icon="camera-off-outline"
        message={t([`errors.${error.code}`, 'errors.picker_failed'])}
      />
      {error.code === 'permission_denied' && (
        <Button
          label={t('openSettings')}
          icon="cog-outline"
          variant="text"
          isCompact
          className="self-start"
          onPress={() => Linking.openSettings()}
        />
      )}
    </View>
  );
}

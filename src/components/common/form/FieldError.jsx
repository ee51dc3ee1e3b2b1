import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { getFieldErrorMessage } from '@utils/formErrors';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** Shows a react-hook-form `error`, and announces it after the field's `label`. */
export function FieldError({ error, limits, label }) {
  const { t } = useTranslation();
  const message = error && getFieldErrorMessage(error, limits, t);
  useAnnouncement(
    message && label ? t('labelledError', { label, message }) : message,
  );

  if (!message) {
    return null;
  }
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text role="alert" variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

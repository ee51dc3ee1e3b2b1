import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** Translates a react-hook-form `error` whose message is an error code. */
export function FieldError({ error, limits }) {
  const { t } = useTranslation('errors');
  const message =
    error &&
    t([`fields.${error.message}`, `codes.${error.message}`, 'fields.invalid'], {
      ...limits,
    });
  useAnnouncement(message);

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

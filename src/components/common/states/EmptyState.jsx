import { View } from 'react-native';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** `action` holds the Button props of the next step. */
export function EmptyState({ icon = 'lamp', title, message, action }) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-12">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-action-soft">
        <Icon name={icon} size={40} color="action" />
      </View>
      <Text variant="title" className="max-w-full text-center">
        {title}
      </Text>
      {message && (
        <Text color="muted" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}

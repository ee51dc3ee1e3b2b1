import { View } from 'react-native';
import { Text } from '../display/Text';

/** A field's label, followed by a `note` such as a counter, or by `children`. */
export function FieldLabel({ label, note, noteColor = 'muted', children }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="smallBold" className="shrink">
        {label}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" color={noteColor}>
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}

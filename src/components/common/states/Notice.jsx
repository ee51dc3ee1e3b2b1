import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { TONES } from '../display/tones';

export function Notice({
  message,
  icon = 'information-outline',
  tone = 'action',
  className,
}) {
  const { className: toneClassName, color } = TONES[tone];
  // Without `accessible`, view flattening moves the text out of the live region.
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className={clsx(
        'flex-row items-center gap-2 rounded-xl px-3 py-2',
        toneClassName,
        className,
      )}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

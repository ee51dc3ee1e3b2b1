import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export function Badge({ label, icon, tone = 'action' }) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-0.5',
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionBold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

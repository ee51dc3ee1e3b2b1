import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2';

/** A row with `onPress` ends in a chevron, unless `accessory` is given or null. */
export function Row({
  icon,
  label,
  description,
  accessory,
  isDestructive = false,
  onPress,
  ...viewProps
}) {
  const hasChevron = onPress && accessory === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text color={isDestructive ? 'danger' : 'ink'}>{label}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="muted" /> : accessory}
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASSES} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(ROW_CLASSES, 'active:bg-line/50')}
      {...viewProps}
    >
      {content}
    </Pressable>
  );
}

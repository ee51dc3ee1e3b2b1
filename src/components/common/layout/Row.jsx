import { clsx } from 'clsx';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2';
// Fits a ten-letter word. An accessory that leaves less wraps below the text.
const MIN_TEXT_WIDTH = 88;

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
  const { fontScale } = useWindowDimensions();
  const hasChevron = onPress && accessory === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View
          className="shrink grow"
          style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          <Text color={isDestructive ? 'danger' : 'ink'}>{label}</Text>
          {Boolean(description) && (
            <Text variant="caption" color="muted">
              {description}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {hasChevron && <Icon name="chevron-right" color="muted" />}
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

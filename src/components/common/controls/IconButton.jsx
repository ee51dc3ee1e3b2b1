import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const MAX_BADGE_COUNT = 9;

/** `label` is the accessible name, so it should mention any `badgeCount`. */
export function IconButton({
  icon,
  label,
  color,
  badgeCount = 0,
  className,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:bg-line/70',
        className,
      )}
      {...pressableProps}
    >
      <Icon name={icon} size={24} color={color} />
      {badgeCount > 0 && (
        <View className="absolute right-0.5 top-0.5 min-w-[18px] items-center rounded-full bg-action px-1">
          <Text
            variant="captionBold"
            color="on-action"
            allowFontScaling={false}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

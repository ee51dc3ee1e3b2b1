import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const SIZES = {
  small: { className: 'h-9 w-9', textVariant: 'smallBold' },
  large: { className: 'h-16 w-16', textVariant: 'title' },
};

/** Shows the initial of `member`, or a neutral figure for a former member. */
export function Avatar({ member, size = 'small' }) {
  const { className, textVariant } = SIZES[size];
  const initial = member?.id
    ? Array.from(member.nickname.toUpperCase())[0]
    : null;

  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        initial ? 'bg-action-soft' : 'bg-line',
        className,
      )}
    >
      {initial ? (
        <Text variant={textVariant} color="action" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon name="account-outline" color="muted" />
      )}
    </View>
  );
}

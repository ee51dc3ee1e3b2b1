import { clsx } from 'clsx';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useThemeColors } from '@hooks/useThemeColors';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const VARIANTS = {
  primary: { className: 'bg-action px-5', color: 'on-action' },
  tonal: { className: 'bg-action-soft px-5', color: 'action' },
  danger: { className: 'bg-danger px-5', color: 'on-action' },
  text: { className: 'px-2', color: 'action' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className,
  ...pressableProps
}) {
  const colors = useThemeColors();
  const { className: variantClassName, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={clsx(
        'min-w-11 max-w-full items-center justify-center rounded-xl py-2 active:opacity-70',
        isCompact ? 'min-h-11' : 'min-h-12',
        isDisabled && 'opacity-50',
        variantClassName,
        className,
      )}
      {...pressableProps}
    >
      <View
        className={clsx(
          'max-w-full flex-row items-center gap-1.5',
          isLoading && 'opacity-0',
        )}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant={isCompact ? 'smallBold' : 'bodyBold'}
          color={color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[color]}
          className="absolute"
        />
      )}
    </Pressable>
  );
}

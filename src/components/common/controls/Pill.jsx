import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/**
 * A chip inside a 44 px touch target. It is a radio button if `isSelected` is
 * given. With `isRemovable`, `onPress` is announced as removing it.
 */
export function Pill({
  label,
  icon,
  iconColor = 'ink',
  textVariant = 'small',
  isSelected,
  isRemovable = false,
  isDisabled = false,
  ...pressableProps
}) {
  const { t } = useTranslation();

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={isRemovable ? t('removeItem', { label }) : label}
      disabled={isDisabled}
      className={clsx(
        'max-w-full py-1 active:opacity-70',
        isDisabled && 'opacity-50',
      )}
      {...pressableProps}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-action bg-action' : 'border-line bg-card',
        )}
      >
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={isSelected ? 'on-action' : iconColor}
          />
        )}
        <Text
          variant={isSelected ? 'smallBold' : textVariant}
          color={isSelected ? 'on-action' : 'ink'}
          className="shrink"
        >
          {label}
        </Text>
        {isRemovable && (
          <Icon
            name="close"
            size={16}
            color={isSelected ? 'on-action' : 'muted'}
          />
        )}
      </View>
    </Pressable>
  );
}

import { clsx } from 'clsx';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useThemeColors } from '@hooks/useThemeColors';
import { Icon } from '../display/Icon';

const VARIANT_CLASSES = {
  plain: 'font-sans text-[16px]',
  paragraph: 'min-h-32 font-sans text-[16px] leading-[24px]',
  lead: 'font-serif-bold-italic text-[18px]',
  code: 'text-center font-sans-bold text-[24px] tracking-[6px]',
};

/** A bordered TextInput. A `multiline` one grows with its text. */
export function TextBox({
  icon,
  accessory,
  variant = 'plain',
  isInvalid = false,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-action' : 'border-muted/75';

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      className={clsx(
        'flex-row items-center rounded-xl bg-card',
        isFocused ? 'border-2' : 'border p-px',
        isInvalid ? 'border-danger' : validBorderClassName,
      )}
    >
      {icon && (
        <View className="pl-3">
          <Icon name={icon} size={20} color="muted" />
        </View>
      )}
      <TextInput
        aria-invalid={isInvalid}
        multiline={multiline}
        scrollEnabled={!multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.action}
        onFocus={handleFocus}
        onBlur={handleBlur}
        className={clsx(
          'min-w-0 flex-1 px-3 py-[11px] text-ink',
          VARIANT_CLASSES[variant],
        )}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

import { countCodePoints } from '@lamplike/rules';
import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../display/Text';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { TextBox } from './TextBox';

/**
 * A react-hook-form text field. With `normalizeText`, the schema's normalizer,
 * it counts against `limits.max` as the server does. `note` replaces the counter
 * while the field is empty. Other props go to TextBox.
 */
export function TextField({
  control,
  name,
  label,
  labelAction,
  note,
  hint,
  limits,
  normalizeText,
  className,
  ...textBoxProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const value = field.value ?? '';

  const isCounterVisible = normalizeText && (value !== '' || !note);
  const labelNote = isCounterVisible
    ? t('counter', {
        current: countCodePoints(normalizeText(value)),
        max: limits.max,
      })
    : note;

  return (
    <View className={clsx('gap-1.5', className)}>
      {label && (
        <FieldLabel label={label} note={labelNote}>
          {labelAction}
        </FieldLabel>
      )}
      <TextBox
        ref={field.ref}
        aria-label={label}
        value={value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...textBoxProps}
      />
      <FieldError error={fieldState.error} limits={limits} />
      {hint && !fieldState.error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

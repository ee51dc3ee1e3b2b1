import { countCodePoints } from '@lamplike/rules';
import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFieldErrorMessage } from '@utils/formErrors';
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

  const length = normalizeText ? countCodePoints(normalizeText(value)) : 0;
  const isCounterVisible = normalizeText && (value !== '' || !note);
  const labelNote = isCounterVisible
    ? t('counter', { current: length, max: limits.max })
    : note;
  const isTooLong = isCounterVisible && length > limits.max;
  // Phones have no `aria-invalid`, so a focused field speaks its error as a hint.
  const spokenHint = fieldState.error
    ? getFieldErrorMessage(fieldState.error, limits, t)
    : hint;

  return (
    <View className={clsx('gap-1.5', className)}>
      {label && (
        <FieldLabel
          label={label}
          note={labelNote}
          noteColor={isTooLong ? 'danger' : 'muted'}
        >
          {labelAction}
        </FieldLabel>
      )}
      <TextBox
        ref={field.ref}
        aria-label={label}
        accessibilityHint={spokenHint || undefined}
        value={value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...textBoxProps}
      />
      <FieldError error={fieldState.error} limits={limits} label={label} />
      {hint && !fieldState.error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

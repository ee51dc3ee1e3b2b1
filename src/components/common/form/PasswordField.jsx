import { TEXT_LIMITS } from '@lamplike/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { TextField } from './TextField';

/** `isNew` shows the length rule and lets a password manager suggest one. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      icon="lock-outline"
      limits={TEXT_LIMITS.password}
      hint={isNew && t('auth:passwordHint', { min: TEXT_LIMITS.password.min })}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'hidePassword' : 'showPassword')}
          color="muted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}

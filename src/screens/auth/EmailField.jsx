import { signInSchema } from '@lamplike/rules';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/common';

const EMAIL_LIMITS = { max: signInSchema.shape.email.meta().maxLength };

export function EmailField(fieldProps) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      name="email"
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      limits={EMAIL_LIMITS}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}

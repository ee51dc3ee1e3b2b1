import { useTranslation } from 'react-i18next';
import { PasswordField } from '@components/common';
import { EmailField } from './EmailField';

export function CredentialFields({ form, onSubmit, ...passwordFieldProps }) {
  const { t } = useTranslation('auth');
  return (
    <>
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        {...passwordFieldProps}
      />
    </>
  );
}

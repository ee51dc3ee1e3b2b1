import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, PasswordField } from '@components/common';
import { useFormScreen } from '@hooks/useFormScreen';
import { useChangePassword } from '@queries/me';

export function PasswordForm() {
  const { t } = useTranslation('settings');
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submitForm = useFormScreen(form, {
    onSubmit: changePassword.mutateAsync,
    successMessage: t('password.success'),
  });

  return (
    <>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.new')}
        isNew
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('password.submit')}
        isLoading={changePassword.isPending}
        onPress={submitForm}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Button, FormScrollView, StackScreen, Text } from '@components/common';
import { useErrorToast } from '@hooks/useErrorToast';
import { useRequestCode } from '@queries/auth';
import { useMe } from '@queries/me';
import { PasswordForm } from './PasswordForm';

export function PasswordScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { email, hasPassword } = useMe();
  const requestCode = useRequestCode();
  const showErrorToast = useErrorToast();

  // Without `currentPassword`, the server requires a recent sign-in by code.
  function startPasswordReset() {
    requestCode.mutate(email, {
      onSuccess: () =>
        navigation.navigate('PasswordCode', {
          email,
          isPasswordForgotten: true,
        }),
      onError: error => showErrorToast(error, startPasswordReset),
    });
  }

  return (
    <StackScreen title={t('password.title')}>
      <FormScrollView>
        {hasPassword ? (
          <PasswordForm />
        ) : (
          <Text color="muted">{t('password.notSet')}</Text>
        )}
        <Button
          variant={hasPassword ? 'text' : 'primary'}
          isCompact={hasPassword}
          label={t(hasPassword ? 'password.forgot' : 'password.requestCode')}
          isLoading={requestCode.isPending}
          onPress={startPasswordReset}
        />
      </FormScrollView>
    </StackScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  codeVerificationSchema,
  MINUTE_MS,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, TextField, useToast } from '@components/common';
import { useErrorToast } from '@hooks/useErrorToast';
import { useFormSubmit } from '@hooks/useFormSubmit';
import { useRequestCode, useVerifyCode } from '@queries/auth';
import { AuthStep } from './AuthStep';

export function CodeEntryScreen({ route }) {
  const { email, isPasswordForgotten } = route.params;
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode({ isPasswordForgotten });
  const form = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });
  const submitForm = useFormSubmit(form, verifyCode.mutateAsync);

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        form.reset();
        showToast({ tone: 'success', message: t('codeEntry.resent') });
      },
      onError: error => showErrorToast(error, resendCode),
    });
  }

  return (
    <AuthStep
      title={t('codeEntry.title')}
      description={t('codeEntry.description', {
        email,
        minutes: SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS,
      })}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('codeEntry.label')}
        variant="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('codeEntry.submit')}
        isLoading={verifyCode.isPending}
        onPress={submitForm}
      />
      <Button
        variant="text"
        isCompact
        label={t('codeEntry.resend')}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </AuthStep>
  );
}

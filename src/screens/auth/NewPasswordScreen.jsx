import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button, PasswordField, useToast } from '@components/common';
import { useFormSubmit } from '@hooks/useFormSubmit';
import { useChangePassword } from '@queries/me';
import { passwordResetFinished, selectAuth } from '@store/authSlice';
import { AuthStep } from './AuthStep';

export function NewPasswordScreen() {
  const { t } = useTranslation('auth');
  const { passwordResetReason } = useSelector(selectAuth);
  const dispatch = useDispatch();
  const showToast = useToast();
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { password: '' },
  });

  const submitForm = useFormSubmit(form, async values => {
    try {
      await changePassword.mutateAsync(values);
      dispatch(passwordResetFinished());
    } catch (error) {
      // Once the reset window closes, the server requires `currentPassword`.
      if (error.code !== 'wrong_password') {
        throw error;
      }
      showToast({ tone: 'error', message: t('newPassword.expired') });
    }
  });

  return (
    <AuthStep
      title={t('newPassword.title')}
      description={t('newPassword.description', {
        context: passwordResetReason,
      })}
      exitAction={
        <Button
          variant="text"
          isCompact
          label={t('newPassword.skip')}
          onPress={() => dispatch(passwordResetFinished())}
        />
      }
    >
      <PasswordField
        control={form.control}
        name="password"
        label={t('newPassword.label')}
        isNew
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('newPassword.submit')}
        isLoading={changePassword.isPending}
        onPress={submitForm}
      />
    </AuthStep>
  );
}

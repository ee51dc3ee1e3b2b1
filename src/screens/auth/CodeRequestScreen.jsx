import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common';
import { useFormSubmit } from '@hooks/useFormSubmit';
import { useRequestCode } from '@queries/auth';
import { AuthStep } from './AuthStep';
import { EmailField } from './EmailField';
import { LegalLinks } from './LegalLinks';

export function CodeRequestScreen({ navigation, route }) {
  const { isPasswordForgotten } = route.params;
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const submitForm = useFormSubmit(form, async ({ email }) => {
    await requestCode.mutateAsync(email);
    navigation.navigate('CodeEntry', { email, isPasswordForgotten });
  });
  const context = isPasswordForgotten ? 'forgotten' : undefined;

  return (
    <AuthStep
      title={t('codeRequest.title', { context })}
      description={t('codeRequest.description', { context })}
    >
      <EmailField
        control={form.control}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('codeRequest.submit')}
        isLoading={requestCode.isPending}
        onPress={submitForm}
      />
      <LegalLinks />
    </AuthStep>
  );
}

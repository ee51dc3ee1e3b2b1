import { zodResolver } from '@hookform/resolvers/zod';
import { signUpSchema } from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@components/common';
import { useFormSubmit } from '@hooks/useFormSubmit';
import { useSignUp } from '@queries/auth';
import { AuthLink } from './AuthLink';
import { AuthStep } from './AuthStep';
import { CredentialFields } from './CredentialFields';
import { LegalLinks } from './LegalLinks';

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const submitForm = useFormSubmit(form, signUp.mutateAsync);

  return (
    <AuthStep title={t('signUp.title')} description={t('signUp.description')}>
      <CredentialFields form={form} onSubmit={submitForm} isNew />
      <Button
        label={t('signUp.submit')}
        isLoading={signUp.isPending}
        onPress={submitForm}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('signUp.consent')}
      </Text>
      <AuthLink
        prompt={t('signUp.alreadyMember')}
        label={t('signIn.submit')}
        onPress={() =>
          navigation.popTo('SignIn', { email: form.getValues('email') })
        }
      />
      <LegalLinks />
    </AuthStep>
  );
}

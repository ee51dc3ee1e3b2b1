import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, FormScrollView, Notice, Screen } from '@components/common';
import { useFormSubmit } from '@hooks/useFormSubmit';
import { useSignIn } from '@queries/auth';
import { selectAuth } from '@store/authSlice';
import { AuthLink } from './AuthLink';
import { BrandHeader } from './BrandHeader';
import { CredentialFields } from './CredentialFields';
import { LegalLinks } from './LegalLinks';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const { hasSessionExpired, isAccountDeleted } = useSelector(selectAuth);
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    values: { email: route.params?.email ?? '', password: '' },
  });
  const submitForm = useFormSubmit(form, signIn.mutateAsync);

  function navigateWithEmail(routeName, params) {
    navigation.navigate(routeName, {
      email: form.getValues('email'),
      ...params,
    });
  }

  return (
    <Screen>
      <FormScrollView className="mx-2">
        <BrandHeader />
        {hasSessionExpired && (
          <Notice message={t('errors:codes.unauthenticated')} />
        )}
        {isAccountDeleted && (
          <Notice message={t('settings:deletion.success')} />
        )}
        <CredentialFields
          form={form}
          onSubmit={submitForm}
          labelAction={
            <Button
              variant="text"
              isCompact
              label={t('signIn.forgotPassword')}
              className="-mb-1.5 -mr-2 -mt-[18px] pb-1.5 pt-[18px]"
              onPress={() =>
                navigateWithEmail('CodeRequest', { isPasswordForgotten: true })
              }
            />
          }
        />
        <View className="gap-3">
          <Button
            label={t('signIn.submit')}
            isLoading={signIn.isPending}
            onPress={submitForm}
          />
          <Button
            variant="tonal"
            label={t('signIn.requestCode')}
            onPress={() => navigateWithEmail('CodeRequest')}
          />
          <AuthLink
            prompt={t('signIn.newHere')}
            label={t('signIn.createAccount')}
            onPress={() => navigateWithEmail('SignUp')}
          />
        </View>
        <LegalLinks />
      </FormScrollView>
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common';
import { ProfileFields } from '@components/member/ProfileFields';
import { useFormSubmit } from '@hooks/useFormSubmit';
import { useFinishOnboarding, useSignOut } from '@queries/auth';
import { AuthStep } from './AuthStep';

export function OnboardingScreen() {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  const finishOnboarding = useFinishOnboarding();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { nickname: '', interests: [] },
  });
  const submitForm = useFormSubmit(form, finishOnboarding.mutateAsync);

  return (
    <AuthStep
      title={t('onboarding.title')}
      description={t('onboarding.description')}
      exitAction={
        <Button
          variant="text"
          isCompact
          label={t('onboarding.signOut')}
          onPress={signOut}
        />
      }
    >
      <ProfileFields control={form.control} />
      <Button
        label={t('onboarding.submit')}
        isLoading={finishOnboarding.isPending}
        className="mt-auto"
        onPress={submitForm}
      />
    </AuthStep>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormScrollView, StackScreen } from '@components/common';
import { ProfileFields } from '@components/member/ProfileFields';
import { useFormScreen } from '@hooks/useFormScreen';
import { useMe, useUpdateMe } from '@queries/me';

export function EditProfileScreen() {
  const { t } = useTranslation('settings');
  const { nickname, interests } = useMe();
  const updateMe = useUpdateMe();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { nickname, interests },
  });
  const submitForm = useFormScreen(form, {
    onSubmit: updateMe.mutateAsync,
    successMessage: t('profile.success'),
  });

  return (
    <StackScreen
      title={t('profile.title')}
      actions={
        <Button
          isCompact
          label={t('profile.submit')}
          isLoading={updateMe.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormScrollView>
        <ProfileFields control={form.control} />
      </FormScrollView>
    </StackScreen>
  );
}

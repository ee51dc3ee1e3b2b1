import { zodResolver } from '@hookform/resolvers/zod';
import { accountDeletionSchema } from '@lamplike/rules';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Button,
  FormScrollView,
  RowGroup,
  StackScreen,
  Text,
  TextField,
} from '@components/common';
import { useRemoveAllDrafts } from '@hooks/drafts/useRemoveAllDrafts';
import { useFormSubmit } from '@hooks/useFormSubmit';
import { useDeleteAccount, useMe } from '@queries/me';
import { accountDeleted } from '@store/authSlice';
import { SwitchRow } from './SwitchRow';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const { nickname } = useMe();
  const dispatch = useDispatch();
  const deleteAccount = useDeleteAccount();
  const removeAllDrafts = useRemoveAllDrafts();
  const form = useForm({
    resolver: zodResolver(accountDeletionSchema),
    defaultValues: { nickname: '', eraseContent: false },
  });
  const { field: eraseContentField } = useController({
    control: form.control,
    name: 'eraseContent',
  });
  const submitForm = useFormSubmit(form, async values => {
    await deleteAccount.mutateAsync(values);
    await removeAllDrafts().finally(() => dispatch(accountDeleted()));
  });

  return (
    <StackScreen title={t('title')}>
      <FormScrollView>
        <Text variant="title">{t('warning')}</Text>
        <Text color="muted">{t('consequences')}</Text>
        <RowGroup>
          <SwitchRow
            label={t('erase.label')}
            description={t('erase.description')}
            isOn={eraseContentField.value}
            onChange={eraseContentField.onChange}
          />
        </RowGroup>
        <TextField
          control={form.control}
          name="nickname"
          label={t('confirmation', { nickname })}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Button
          variant="danger"
          label={t('submit')}
          isLoading={deleteAccount.isPending}
          onPress={submitForm}
        />
      </FormScrollView>
    </StackScreen>
  );
}

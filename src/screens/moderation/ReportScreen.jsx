import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeMultiline, reportSchema, TEXT_LIMITS } from '@lamplike/rules';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormScrollView,
  StackScreen,
  Text,
  TextField,
} from '@components/common';
import { useFormScreen } from '@hooks/useFormScreen';
import { useSendReport } from '@queries/moderation';

export function ReportScreen({ route }) {
  const { targetType, targetId } = route.params;
  const { t } = useTranslation('moderation');
  const sendReport = useSendReport();
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { targetType, targetId, reason: '' },
  });
  const submitForm = useFormScreen(form, {
    onSubmit: sendReport.mutateAsync,
    successMessage: t('report.success'),
  });

  return (
    <StackScreen isModal title={t(`report.title.${targetType}`)}>
      <FormScrollView>
        <Text color="muted">{t('report.description')}</Text>
        <TextField
          control={form.control}
          name="reason"
          label={t('report.reason')}
          placeholder={t('report.placeholder')}
          limits={TEXT_LIMITS.reportReason}
          normalizeText={normalizeMultiline}
          variant="paragraph"
          multiline
          autoFocus
        />
        <Button
          label={t('report.submit')}
          isLoading={sendReport.isPending}
          onPress={submitForm}
        />
      </FormScrollView>
    </StackScreen>
  );
}

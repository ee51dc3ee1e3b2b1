import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/common';
import { ReplyCard } from '@components/reply/ReplyCard';
import { useServerNow } from '@hooks/useServerNow';
import { useMe } from '@queries/me';
import { createPreviewContent } from './replyForm';

export function ReplyPreview({ control, question, quote }) {
  const { t } = useTranslation('composer');
  const me = useMe();
  const now = useServerNow();
  const content = createPreviewContent(useWatch({ control }));
  const reply = {
    ...content,
    body: content.body || t('preview.emptyBody'),
    author: me,
    isAi: false,
    replyTo: quote,
    status: 'visible',
    createdAt: new Date(now).toISOString(),
  };

  return (
    <>
      <Text variant="small" color="muted">
        {t('preview.caption')}
      </Text>
      <ReplyCard reply={reply} isAsker={question?.author?.id === me.id} />
    </>
  );
}

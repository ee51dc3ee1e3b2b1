import { useTranslation } from 'react-i18next';
import { Notice } from '@components/common';
import { useServerNow } from '@hooks/useServerNow';
import { getAiWaitMinutes } from './questionState';

const TICK_INTERVAL_MS = 5000;

export function AiWaitingLine({ question }) {
  const { t } = useTranslation('thread');
  const waitMinutes = getAiWaitMinutes(
    question,
    useServerNow(TICK_INTERVAL_MS),
  );

  if (waitMinutes === null) {
    return null;
  }
  return (
    <Notice
      tone="ai"
      icon="creation"
      message={
        waitMinutes > 0
          ? t('ai.scheduled', { count: waitMinutes })
          : t('ai.writing')
      }
    />
  );
}

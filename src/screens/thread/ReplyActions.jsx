import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Pill } from '@components/common';
import { LampButton } from '@components/reply/LampButton';
import { OwnReplyLamp } from '@components/reply/OwnReplyLamp';
import { useOpenComposer } from './composer/useOpenComposer';

export function ReplyActions({ reply, isOwn, canReply, canSayBack }) {
  const { t } = useTranslation('thread');
  const openComposer = useOpenComposer(reply.questionId);

  if (reply.isAi) {
    return (
      canReply && (
        <View className="-mb-1 flex-row flex-wrap gap-x-2">
          <Pill
            icon="reply"
            label={t('ai.buildOn')}
            onPress={() => openComposer('buildOn', reply.id)}
          />
          <Pill
            icon="plus"
            label={t('ai.another')}
            onPress={() => openComposer('answer')}
          />
        </View>
      )
    );
  }
  return (
    <>
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
        {isOwn ? (
          <OwnReplyLamp lampCount={reply.lampCount} />
        ) : (
          // The key stops a recycled row from inheriting the flare or the Retry action.
          <LampButton key={reply.id} reply={reply} />
        )}
        {canReply && (
          <Button
            variant="text"
            isCompact
            label={t('reply')}
            className="-mr-2"
            onPress={() => openComposer('reply', reply.id)}
          />
        )}
      </View>
      {canReply && canSayBack && (
        <Button
          variant="tonal"
          isCompact
          icon="message-reply-text-outline"
          label={t('sayBack')}
          className="mt-1"
          onPress={() => openComposer('sayBack', reply.id)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Notice, Text } from '@components/common';
import { MemberLink } from '@components/member/MemberLink';
import { AnalogyContent } from './AnalogyContent';
import { PostTime } from './PostTime';
import { ReplyQuote } from './ReplyQuote';

/**
 * The analogy card of a member or of the AI guide. Only `reply` is required.
 * `menuButton` ends the header row, and `children` are the footer.
 */
export function ReplyCard({
  reply,
  isAsker,
  menuButton,
  onQuotePress,
  children,
}) {
  const { t } = useTranslation('thread');

  if (reply.status === 'deleted') {
    return (
      <View role="article" className="rounded-2xl border border-line px-4 py-3">
        <Text variant="small" color="muted">
          {t('deleted')}
        </Text>
      </View>
    );
  }
  return (
    <Card role="article" tone={reply.isAi ? 'ai' : 'plain'} className="gap-2.5">
      <View className="-mt-1.5 min-h-11 flex-row items-center justify-between">
        {reply.isAi ? (
          <AiLabel />
        ) : (
          <MemberLink
            member={reply.author}
            isAsker={isAsker}
            detail={<PostTime post={reply} />}
            className="shrink"
          />
        )}
        {menuButton}
      </View>
      {reply.status === 'hidden' && (
        <Notice
          tone="danger"
          icon="eye-off-outline"
          message={t('hidden.reply')}
        />
      )}
      {reply.replyTo && (
        <ReplyQuote quote={reply.replyTo} onPress={onQuotePress} />
      )}
      <AnalogyContent reply={reply} />
      {children}
    </Card>
  );
}

function AiLabel() {
  const { t } = useTranslation('thread');
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Icon name="creation" size={20} color="ai" />
      <Text variant="smallBold" color="ai" className="flex-1">
        {t('ai.label')}
      </Text>
    </View>
  );
}

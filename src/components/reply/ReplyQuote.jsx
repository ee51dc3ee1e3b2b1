import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@components/common';
import { useIsBlocked } from '@hooks/useIsBlocked';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { getMemberName } from '@utils/getMemberName';

/** One line of the reply that is being answered. `onPress` receives its id. */
export function ReplyQuote({ quote, onPress }) {
  const { t } = useTranslation('thread');
  const isBlocked = useIsBlocked(quote.author);
  const isNarrow = useIsNarrow();
  const line = (
    <View className="flex-row items-center gap-1.5 rounded-lg bg-page px-2.5 py-1.5">
      <Icon name="reply" size={16} color="muted" />
      <Text
        variant="caption"
        color="muted"
        numberOfLines={isNarrow ? 2 : 1}
        className="flex-1"
      >
        {isBlocked ? t('blocked.line') : getQuoteText(quote, t)}
      </Text>
    </View>
  );

  if (!onPress || quote.status !== 'visible') {
    return line;
  }
  return (
    <Pressable
      role="link"
      accessibilityHint={t('quote.hint')}
      onPress={() => onPress(quote.id)}
      className="-my-1.5 min-h-11 justify-center active:opacity-70"
    >
      {line}
    </Pressable>
  );
}

function getQuoteText({ status, isAi, author, excerpt }, t) {
  if (status === 'deleted') {
    return t('deleted');
  }
  if (status === 'hidden') {
    return t('quote.hidden');
  }
  return `${isAi ? t('ai.name') : getMemberName(author, t)}: ${excerpt}`;
}

import { clsx } from 'clsx';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, Text } from '@components/common';

// Leaves part of the previous lead in view.
const HIGHLIGHTED_LEAD_INSET = 48;

export function LeadStrip({
  leads,
  highlightedReplyId,
  isPinned,
  onLeadPress,
}) {
  const { t } = useTranslation('thread');
  const scrollViewRef = useRef(null);

  // The pinned strip is a second instance, which mounts scrolled to its start.
  function handleLeadLayout(replyId, { x }) {
    if (replyId === highlightedReplyId) {
      scrollViewRef.current?.scrollTo({
        x: x - HIGHLIGHTED_LEAD_INSET,
        animated: false,
      });
    }
  }

  return (
    <View
      role="navigation"
      aria-label={t('leads')}
      className={clsx(isPinned && 'border-b border-line bg-page')}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {leads.map(({ replyId, lead, isAi }) => (
          <Pressable
            key={replyId}
            role="link"
            aria-label={isAi ? `${t('ai.name')}: ${lead}` : lead}
            onLayout={event =>
              handleLeadLayout(replyId, event.nativeEvent.layout)
            }
            onPress={() => onLeadPress(replyId)}
            className="py-2 active:opacity-70"
          >
            <View
              className={clsx(
                'min-h-9 min-w-11 max-w-56 flex-row items-center justify-center gap-1.5 rounded-full border bg-card px-3.5 py-1',
                replyId === highlightedReplyId
                  ? 'border-action'
                  : 'border-line',
              )}
            >
              {isAi && <Icon name="creation" size={16} color="ai" />}
              <Text variant="leadSmall" numberOfLines={1} className="shrink">
                {lead}
              </Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

/** Has the strip's height, so that replacing it with the strip does not move the page. */
export function RepliesHeading() {
  const { t } = useTranslation('thread');
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4">
      <Text role="heading" variant="smallBold" color="muted">
        {t('replies')}
      </Text>
      <View className="h-px flex-1 bg-line" />
    </View>
  );
}

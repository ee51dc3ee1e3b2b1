import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, Text } from '@components/common';

export function LeadStrip({ leads, isPinned, onLeadPress }) {
  const { t } = useTranslation('thread');

  return (
    <View
      role="navigation"
      aria-label={t('leads')}
      className={clsx(isPinned && 'border-b border-line bg-page')}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {leads.map(({ replyId, lead, isAi }) => (
          <Pressable
            key={replyId}
            role="link"
            aria-label={isAi ? `${t('ai.name')}: ${lead}` : lead}
            onPress={() => onLeadPress(replyId)}
            className="py-2 active:opacity-70"
          >
            <View className="min-h-9 min-w-11 max-w-56 flex-row items-center justify-center gap-1.5 rounded-full border border-line bg-card px-3.5 py-1">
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

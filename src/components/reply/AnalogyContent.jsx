import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/common';
import { PhotoStrip } from '@components/photo/PhotoStrip';
import { AnalogyPairs } from './AnalogyPairs';
import { PostText } from './PostText';

export function AnalogyContent({ reply }) {
  const { t } = useTranslation('thread');
  const { analogyLead, body, pairs, analogyLimit, isAi, invitation } = reply;

  return (
    <>
      {Boolean(analogyLead) && (
        <View>
          <Text variant="leadSmall" color="muted">
            {t('card.lead')}
          </Text>
          <Text selectable variant="lead">
            {analogyLead}
          </Text>
        </View>
      )}
      <PostText text={body} />
      <PhotoStrip photoUrls={reply.photoUrls} />
      {pairs.length > 0 && (
        <AnalogyPairs pairs={pairs} className={isAi ? 'bg-card' : 'bg-page'} />
      )}
      {Boolean(analogyLimit) && (
        <View className="gap-0.5 border-l-[3px] border-line-strong pl-3">
          <Text variant="caption" color="muted">
            {t('card.limit')}
          </Text>
          <PostText text={analogyLimit} variant="small" />
        </View>
      )}
      {isAi && <PostText text={invitation || t('ai.invitation')} />}
    </>
  );
}

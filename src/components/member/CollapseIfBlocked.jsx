import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@components/common';
import { useIsBlocked } from '@hooks/useIsBlocked';

/** If the author of `post` is blocked, shows one line that expands to `children`. */
export function CollapseIfBlocked({ post, children }) {
  const { t } = useTranslation('thread');
  const isBlocked = useIsBlocked(post.author);
  // An id instead of a flag, because a list recycles this component for other posts.
  const [expandedPostId, setExpandedPostId] = useState(null);

  if (!isBlocked || post.id === expandedPostId) {
    return children;
  }
  return (
    <View className="flex-row items-center gap-2 rounded-2xl border border-line pl-4 pr-2">
      <Icon name="account-cancel-outline" size={18} color="muted" />
      <Text variant="small" color="muted" className="flex-1">
        {t('blocked.line')}
      </Text>
      <Button
        variant="text"
        isCompact
        label={t('blocked.show')}
        onPress={() => setExpandedPostId(post.id)}
      />
    </View>
  );
}

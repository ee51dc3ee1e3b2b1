import { useTranslation } from 'react-i18next';
import { RelativeTime, Text } from '@components/common';

/** The age of a question or reply, and whether it was edited. */
export function PostTime({ post }) {
  const { t } = useTranslation('thread');
  return (
    <Text variant="caption" color="muted">
      <RelativeTime timestamp={post.createdAt} />
      {post.editedAt && ` · ${t('edited')}`}
    </Text>
  );
}

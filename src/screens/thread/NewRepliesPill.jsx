import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon, Text } from '@components/common';
import { useAnnouncement } from '@hooks/useAnnouncement';

export function NewRepliesPill({ count, onPress }) {
  const { t } = useTranslation('thread');
  const label = t('newReplies', { count });
  useAnnouncement(label);

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-3 min-h-11 flex-row items-center gap-1.5 self-center rounded-full bg-action px-4 active:opacity-70"
    >
      <Icon name="arrow-down" size={18} color="on-action" />
      <Text variant="smallBold" color="on-action">
        {label}
      </Text>
    </Pressable>
  );
}

import { Pressable } from 'react-native';
import { Icon, Text } from '@components/common';
import { useAnnouncement } from '@hooks/useAnnouncement';

/** Points to replies further down the list. It is disabled without `onPress`. */
export function FloatingPill({ label, onPress }) {
  useAnnouncement(label);

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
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

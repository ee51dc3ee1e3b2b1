import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { Icon, Text } from '@components/common';

/** A card's footer that opens a thread, at `replyId` if it is given. */
export function ThreadLink({ label, questionId, replyId }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Thread', { questionId, replyId })}
      className="-mb-2 min-h-11 flex-row items-center gap-2 border-t border-line pt-2 active:opacity-70"
    >
      <Text variant="smallBold" color="action" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-right" color="action" />
    </Pressable>
  );
}

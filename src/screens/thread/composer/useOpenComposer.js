import { useNavigation } from '@react-navigation/native';

/** Returns `openComposer(mode, replyId)`. ComposerScreen describes both parameters. */
export function useOpenComposer(questionId) {
  const navigation = useNavigation();

  // A notification can open a thread above its composer. `pop` returns to that
  // composer, because a second form on the same draft would overwrite the first.
  return (mode, replyId) =>
    navigation.navigate(
      'Composer',
      { questionId, mode, replyId },
      { pop: true },
    );
}

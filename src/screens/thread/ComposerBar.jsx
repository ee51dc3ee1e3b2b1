import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@components/common';
import { useSavedDraft } from '@hooks/drafts/useSavedDraft';
import { useMe } from '@queries/me';
import { getDraftName } from './composer/replyForm';
import { isOpenForReplies } from './questionState';

export function ComposerBar({ question }) {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const me = useMe();
  const isAsker = me.id === question.author?.id;
  const composerParams = { mode: 'answer', questionId: question.id };
  const hasDraft = useSavedDraft(getDraftName(composerParams)) !== null;
  const prompt = t(isAsker ? 'bar.asker' : 'bar.guide');
  const label = hasDraft ? t('bar.draft') : prompt;

  return (
    <View
      className="border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {isOpenForReplies(question) && !me.isSuspended ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => navigation.navigate('Composer', composerParams)}
          className="mx-4 my-2.5 min-h-11 flex-row items-center gap-2 rounded-full border border-line-strong bg-page px-4 py-1 active:opacity-70"
        >
          <Text
            color={hasDraft ? 'action' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {label}
          </Text>
          <Icon name="pencil-outline" size={20} color="action" />
        </Pressable>
      ) : (
        <Text variant="small" color="muted" className="p-4 text-center">
          {t(
            me.isSuspended
              ? 'errors:codes.suspended'
              : 'errors:codes.question_closed',
          )}
        </Text>
      )}
    </View>
  );
}

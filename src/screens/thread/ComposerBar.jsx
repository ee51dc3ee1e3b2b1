import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@components/common';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { useMe } from '@queries/me';
import { useThreadDrafts } from './composer/threadDrafts';
import { useOpenComposer } from './composer/useOpenComposer';
import { DraftsButton } from './DraftsButton';
import { canPostReply } from './questionState';

/** `question` is undefined if it is gone. Its drafts stay reachable even then. */
export function ComposerBar({ questionId, question }) {
  const { t } = useTranslation('errors');
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const me = useMe();
  const canReply = canPostReply(question, me);
  const drafts = useThreadDrafts(questionId);
  const answerDraft = drafts.find(draft => draft.mode === 'answer');
  const listedDrafts = canReply
    ? drafts.filter(draft => draft !== answerDraft)
    : drafts;

  return (
    <View
      className="border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 px-4 py-2.5">
        <View
          className={clsx(
            'min-h-11 justify-center',
            isNarrow ? 'w-full' : 'flex-1',
          )}
        >
          {canReply ? (
            <AnswerButton
              questionId={questionId}
              isAsker={me.id === question.author.id}
              hasDraft={Boolean(answerDraft)}
            />
          ) : (
            <Text variant="small" color="muted">
              {t(me.isSuspended ? 'codes.suspended' : 'codes.question_closed')}
            </Text>
          )}
        </View>
        {listedDrafts.length > 0 && (
          <DraftsButton questionId={questionId} drafts={listedDrafts} />
        )}
      </View>
    </View>
  );
}

function AnswerButton({ questionId, isAsker, hasDraft }) {
  const { t } = useTranslation('thread');
  const openComposer = useOpenComposer(questionId);
  const prompt = t(isAsker ? 'bar.asker' : 'bar.guide');
  const label = hasDraft ? t('bar.draft') : prompt;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => openComposer(isAsker ? 'followUp' : 'answer')}
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-line-strong bg-page px-4 py-1 active:opacity-70"
    >
      <Text color={hasDraft ? 'action' : 'muted'} className="flex-1">
        {label}
      </Text>
      <Icon name="pencil-outline" size={20} color="action" />
    </Pressable>
  );
}

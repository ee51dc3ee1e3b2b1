import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@components/common';
import { useErrorToast } from '@hooks/useErrorToast';
import { useLoadThroughReply } from '@queries/thread/useThread';
import { scrollToRow } from './scrollToRow';

const HIGHLIGHT_DURATION_MS = 3000;

/**
 * `scrollToReply(replyId)` loads the thread as far as that reply, scrolls to it
 * and highlights it, or says that it is gone.
 */
export function useScrollToReply({
  questionId,
  listRef,
  rows,
  isListLoaded,
  isFetching,
}) {
  const { t } = useTranslation('thread');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const {
    mutate: loadThroughReply,
    isPending,
    variables: requestedReplyId,
  } = useLoadThroughReply(questionId);
  // An object, so that a second request for the same reply scrolls again.
  const [target, setTarget] = useState(null);

  // mutate() runs only the callbacks of its latest call, so the last tap wins.
  const scrollToReply = useCallback(
    replyId =>
      loadThroughReply(replyId, {
        onSuccess: () => setTarget({ replyId }),
        onError: error => showErrorToast(error, () => scrollToReply(replyId)),
      }),
    [loadThroughReply, showErrorToast],
  );

  const targetIndex = rows.findIndex(
    row => row.id === target?.replyId && row.reply.status !== 'deleted',
  );
  const isTargetGone = targetIndex === -1;

  const revealTarget = useEffectEvent(signal => {
    if (isTargetGone) {
      showToast({ message: t('gone.reply') });
      setTarget(null);
      return;
    }
    scrollToRow(listRef.current, targetIndex, signal);
  });

  useEffect(() => {
    if (target && isListLoaded) {
      const controller = new AbortController();
      revealTarget(controller.signal);
      return () => controller.abort();
    }
  }, [target, isTargetGone, isListLoaded]);

  // The target outlives a fetch, which may show that a cached reply is gone.
  useEffect(() => {
    if (target && !isFetching) {
      const timer = setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [target, isFetching]);

  return {
    scrollToReply,
    highlightedReplyId: target?.replyId,
    isLoadingReply: isPending && !rows.some(row => row.id === requestedReplyId),
  };
}

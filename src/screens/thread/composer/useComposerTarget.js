import { useEffect } from 'react';
import { findReply, isReplyGone } from '@queries/thread/threadData';
import { useLoadThroughReply, useThread } from '@queries/thread/useThread';
import { isOpenForReplies } from '../questionState';

/**
 * The `question`, `parentReply` and `editedReply` that the Composer's params name.
 * A draft can outlive any of them; `noticeName` then selects the explanation.
 */
export function useComposerTarget({ mode, questionId, replyId }) {
  const { data: thread } = useThread(questionId);
  const { mutate: loadThroughReply } = useLoadThroughReply(questionId);

  // A resumed draft can name a reply past the loaded pages.
  useEffect(() => {
    if (replyId) {
      loadThroughReply(replyId);
    }
  }, [loadThroughReply, replyId]);

  const question = thread?.question;
  const isGone = Boolean(replyId) && isReplyGone(thread, replyId);
  const reply = isGone ? undefined : findReply(thread, replyId);

  if (mode === 'edit') {
    const noticeName = isGone ? 'editedReplyGone' : null;
    return { question, editedReply: reply, noticeName };
  }
  if (!isOpenForReplies(question)) {
    return { question, noticeName: 'questionClosed' };
  }
  const noticeName = isGone ? 'parentGone' : null;
  return { question, parentReply: reply, noticeName };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDraftForm } from '@hooks/drafts/useDraftForm';
import { useSubmitDraft } from '@hooks/drafts/useSubmitDraft';
import { useEditReply, usePostReply } from '@queries/replies';
import { findReply } from '@queries/thread/threadData';
import { useThread } from '@queries/thread/useThread';
import {
  createFormValues,
  createQuote,
  getDraftName,
  replyFormSchema,
} from './replyForm';

export function useComposer({ mode, questionId, replyId }) {
  const navigation = useNavigation();
  const { data: thread } = useThread(questionId);
  // A snapshot, so that the form survives the deletion of this reply.
  const [targetReply] = useState(() => findReply(thread, replyId));
  const editedReply = mode === 'edit' ? targetReply : undefined;
  const parentReply = mode === 'edit' ? undefined : targetReply;

  const postReply = usePostReply(questionId);
  const editReply = useEditReply(questionId);
  const draft = useDraftForm({
    draftName: getDraftName({ mode, questionId, replyId }),
    schema: replyFormSchema,
    defaultValues: createFormValues(editedReply),
  });
  const submission = useSubmitDraft(draft, {
    postId: editedReply?.id,
    createPost: (content, idempotencyKey) =>
      postReply.mutateAsync({
        content,
        replyToId: parentReply?.id,
        idempotencyKey,
      }),
    updatePost: (postId, content) =>
      editReply.mutateAsync({ replyId: postId, content }),
    onSubmitted: reply =>
      navigation.popTo('Thread', { questionId, replyId: reply.id }),
  });

  return {
    question: thread.question,
    parentReply,
    quote: parentReply ? createQuote(parentReply) : editedReply?.replyTo,
    draft,
    ...submission,
  };
}

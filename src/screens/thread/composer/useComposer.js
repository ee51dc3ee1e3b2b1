import { useNavigation } from '@react-navigation/native';
import { useDraftForm } from '@hooks/drafts/useDraftForm';
import { useSubmitDraft } from '@hooks/drafts/useSubmitDraft';
import { useEditReply, usePostReply } from '@queries/replies';
import { createFormValues, replyFormSchema } from './replyForm';
import { getDraftName } from './threadDrafts';

/** The draft of the Composer's route `params`, and its submission. */
export function useComposer(params, editedReply) {
  const { mode, questionId, replyId } = params;
  const navigation = useNavigation();
  const postReply = usePostReply(questionId);
  const editReply = useEditReply(questionId);

  const draft = useDraftForm({
    draftName: getDraftName(params),
    schema: replyFormSchema,
    defaultValues: createFormValues(editedReply),
  });
  const submission = useSubmitDraft(draft, {
    postId: mode === 'edit' ? replyId : undefined,
    createPost: (content, idempotencyKey) =>
      postReply.mutateAsync({ content, replyToId: replyId, idempotencyKey }),
    updatePost: (postId, content) =>
      editReply.mutateAsync({ replyId: postId, content }),
    onSubmitted: reply =>
      navigation.popTo('Thread', { questionId, replyId: reply.id }),
  });

  return { draft, ...submission };
}

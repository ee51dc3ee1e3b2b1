import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { ME_QUERY_KEY } from './me';
import { refreshThread, updateThread } from './thread/threadCache';
import { addReply, updateReply } from './thread/threadData';

/** Prefix of the keys of reply lists outside a thread. */
export const REPLY_LISTS_QUERY_KEY = ['replies'];

export function usePostReply(questionId) {
  const { api } = useServices();

  async function postReply({ content, replyToId, idempotencyKey }) {
    try {
      return await api.post(
        `/questions/${questionId}/replies`,
        { ...content, replyToId },
        { headers: { 'Idempotency-Key': idempotencyKey } },
      );
    } catch (error) {
      if (!replyToId || error.fields.replyToId !== 'unavailable') {
        throw error;
      }
      // The parent was removed while the member wrote, so post without its quote.
      return postReply({ content, idempotencyKey });
    }
  }

  return useReplyMutation(questionId, {
    mutationFn: postReply,
    applyResult: addReply,
  });
}

export function useEditReply(questionId) {
  const { api } = useServices();
  return useReplyMutation(questionId, {
    mutationFn: ({ replyId, content }) =>
      api.put(`/replies/${replyId}`, content),
    applyResult: (thread, reply) => updateReply(thread, reply.id, reply),
  });
}

export function useDeleteReply(questionId) {
  const { api } = useServices();
  return useReplyMutation(questionId, {
    async mutationFn(replyId) {
      await api.delete(`/replies/${replyId}`);
      return replyId;
    },
    applyResult: (thread, replyId) =>
      updateReply(thread, replyId, { status: 'deleted' }),
  });
}

function useReplyMutation(questionId, { mutationFn, applyResult }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(result) {
      updateThread(queryClient, questionId, thread =>
        applyResult(thread, result),
      );
      queryClient.invalidateQueries({ queryKey: REPLY_LISTS_QUERY_KEY });
      queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
    },
    onSettled() {
      // Quotes, leads and the question's status change too, and the socket may be down.
      refreshThread(queryClient, questionId);
    },
  });
}

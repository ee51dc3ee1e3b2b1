import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { ME_QUERY_KEY } from './me';
import { MEMBER_QUESTIONS_QUERY_KEY } from './questions';
import { setThreadQuestion } from './thread/threadCache';

/** Returns the `createPost` and `updatePost` options of useSubmitDraft. */
export function useQuestionMutations() {
  const { api } = useServices();
  const queryClient = useQueryClient();

  const askMutation = useMutation({
    mutationFn: ({ content, idempotencyKey }) =>
      api.post('/questions', content, {
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    onSuccess: cacheQuestion,
  });
  const editMutation = useMutation({
    mutationFn: ({ questionId, content }) =>
      api.put(`/questions/${questionId}`, content),
    onSuccess: cacheQuestion,
  });

  function cacheQuestion(question) {
    setThreadQuestion(queryClient, question);
    queryClient.invalidateQueries({ queryKey: MEMBER_QUESTIONS_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
  }

  return {
    createPost: (content, idempotencyKey) =>
      askMutation.mutateAsync({ content, idempotencyKey }),
    updatePost: (questionId, content) =>
      editMutation.mutateAsync({ questionId, content }),
  };
}

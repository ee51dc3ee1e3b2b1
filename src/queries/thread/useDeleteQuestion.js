import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { ME_QUERY_KEY } from '../me';
import { removeListedQuestion } from '../questions';
import { refreshThread } from './threadCache';

export function useDeleteQuestion(questionId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/questions/${questionId}`),
    onSuccess() {
      removeListedQuestion(queryClient, questionId);
      refreshThread(queryClient, questionId);
      queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
    },
  });
}

import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { updateThread } from './thread/threadCache';
import { updateQuestion } from './thread/threadData';
import { useToggleMutation } from './useToggleMutation';

export function useFollow(question, onError) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  async function sendRequest({ following }) {
    const path = `/questions/${question.id}/follow`;
    await (following ? api.put(path) : api.delete(path));
    updateThread(queryClient, question.id, thread =>
      updateQuestion(thread, { following }),
    );
  }

  const { state, toggleState } = useToggleMutation({
    mutationKey: ['follow', question.id],
    confirmedState: question,
    invertState: ({ following }) => ({ following: !following }),
    sendRequest,
    onError,
  });

  return { isFollowing: state.following, toggleFollow: toggleState };
}

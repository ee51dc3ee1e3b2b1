import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { REPLY_LISTS_QUERY_KEY } from './replies';
import { refreshThread, updateThread } from './thread/threadCache';
import { updateReply } from './thread/threadData';
import { useToggleMutation } from './useToggleMutation';

/** The lamp of `reply`, including taps that the server has not confirmed yet. */
export function useLamp(reply, onError) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  async function sendRequest({ lit }) {
    const path = `/replies/${reply.id}/lamp`;
    try {
      const { replyId, ...lamp } = await (lit
        ? api.post(path)
        : api.delete(path));
      updateThread(queryClient, reply.questionId, thread =>
        updateReply(thread, replyId, lamp),
      );
      queryClient.invalidateQueries({ queryKey: REPLY_LISTS_QUERY_KEY });
    } catch (error) {
      // The request may have arrived, or the reply may be gone.
      refreshThread(queryClient, reply.questionId);
      throw error;
    }
  }

  const { state, toggleState } = useToggleMutation({
    mutationKey: ['lamp', reply.id],
    confirmedState: reply,
    invertState: invertLamp,
    sendRequest,
    onError,
  });
  const { lit, lampCount, unlightUntil } = state;

  return {
    isLit: lit,
    lampCount,
    canToggle: () =>
      !unlightUntil || api.getServerNow() <= Date.parse(unlightUntil),
    toggleLamp: toggleState,
  };
}

// A tap carries its own count, because its event can precede its response.
function invertLamp({ lit, lampCount }) {
  return { lit: !lit, lampCount: lit ? lampCount - 1 : lampCount + 1 };
}

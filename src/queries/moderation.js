import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { MEMBER_QUESTIONS_QUERY_KEY } from './questions';
import { REPLY_LISTS_QUERY_KEY } from './replies';
import { THREADS_QUERY_KEY } from './thread/threadCache';
import { useCursorList } from './useCursorList';

const MODERATION_QUERY_KEY = ['moderation'];

const POST_QUERY_KEYS = [
  THREADS_QUERY_KEY,
  MEMBER_QUESTIONS_QUERY_KEY,
  REPLY_LISTS_QUERY_KEY,
];

export function useSendReport() {
  const { api } = useServices();
  return useMutation({ mutationFn: report => api.post('/reports', report) });
}

/** `state` is 'open' or 'hidden'. */
export function useModerationQueue(state) {
  return useCursorList({
    queryKey: [...MODERATION_QUERY_KEY, 'queue', state],
    path: '/moderation/queue',
    params: { state },
    staleTime: 0,
  });
}

export function useHasOpenReportsQuery() {
  const { api } = useServices();
  return useQuery({
    queryKey: [...MODERATION_QUERY_KEY, 'hasOpenReports'],
    queryFn: ({ signal }) =>
      api.get('/moderation/queue', {
        params: { state: 'open', limit: 1 },
        signal,
      }),
    select: page => page.items.length > 0,
  });
}

/** The mutation's `action` is 'hide', 'dismiss' or 'restore'. */
export function useApplyModeration() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ targetType, targetId, action }) =>
      api.post(`/moderation/${targetType}/${targetId}/${action}`),
    async onSuccess() {
      for (const queryKey of POST_QUERY_KEYS) {
        queryClient.invalidateQueries({ queryKey });
      }
      // Awaited so that the item's buttons stay disabled until it leaves the queue.
      await queryClient.invalidateQueries({ queryKey: MODERATION_QUERY_KEY });
    },
    onError() {
      // The target may be deleted, or an unconfirmed request may have been applied.
      queryClient.invalidateQueries({ queryKey: MODERATION_QUERY_KEY });
    },
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { useCursorList } from './useCursorList';

/** The prefix of the keys of the list and of the unread count. */
export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications() {
  return useCursorList({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'list'],
    path: '/notifications',
    meta: { isPersisted: true },
  });
}

export function useUnreadCount() {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_QUERY_KEY, 'unread'],
    queryFn: ({ signal }) =>
      api.get('/notifications', { params: { limit: 1 }, signal }),
    select: page => page.unread,
  });
  return data ?? 0;
}

/** The mutation takes an array of notification ids, or undefined for all. */
export function useMarkNotificationsRead() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ids => api.post('/notifications/read', { ids }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
  });
}

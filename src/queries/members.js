import { useQuery } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { REPLY_LISTS_QUERY_KEY } from './replies';
import { useCursorList } from './useCursorList';

export function useMemberProfile(memberId) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['members', memberId],
    queryFn: ({ signal }) => api.get(`/users/${memberId}`, { signal }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useMemberAnswers(memberId) {
  return useCursorList({
    queryKey: [...REPLY_LISTS_QUERY_KEY, 'member', memberId],
    path: `/users/${memberId}/answers`,
    meta: { isPersisted: true },
  });
}

export function useLitAnswers() {
  return useCursorList({
    queryKey: [...REPLY_LISTS_QUERY_KEY, 'lit'],
    path: '/me/lit',
    meta: { isPersisted: true },
  });
}

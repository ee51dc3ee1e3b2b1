import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { ME_QUERY_KEY } from './me';
import { useCursorList } from './useCursorList';

export function useBlockedMembers() {
  return useCursorList({
    queryKey: [...ME_QUERY_KEY, 'blocks'],
    path: '/me/blocks',
  });
}

/** The mutation takes true to block the member, and false to unblock. */
export function useSetBlocked(memberId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const path = `/me/blocks/${memberId}`;
  return useMutation({
    mutationFn: isBlocked => (isBlocked ? api.put(path) : api.delete(path)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }),
  });
}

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

/** `memberId` is a mutation variable, because a retry can outlive a recycled row. */
export function useSetBlocked() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn({ memberId, isBlocked }) {
      const path = `/me/blocks/${memberId}`;
      return isBlocked ? api.put(path) : api.delete(path);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }),
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useServices } from '@services/ServicesProvider';
import { selectAuth } from '@store/authSlice';

export const ME_QUERY_KEY = ['me'];

export function useMeQuery(select) {
  const { api } = useServices();
  const { user } = useSelector(selectAuth);
  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    initialData: user,
    initialDataUpdatedAt: 0,
    select,
    meta: { isPersisted: true },
  });
}

/** Returns the signed-in member. It is always defined inside the main stack. */
export function useMe() {
  return useMeQuery().data;
}

/** Runs a `mutationFn` that resolves to the updated member, and caches the result. */
export function useMeMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Mutations that share a scope run in order, so the last change wins.
    scope: { id: 'me' },
    async onSuccess(me) {
      await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY, exact: true });
      queryClient.setQueryData(ME_QUERY_KEY, me);
    },
    onError() {
      // An unconfirmed request may have been applied.
      queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY });
    },
  });
}

export function useUpdateMe() {
  const { api } = useServices();
  return useMeMutation(changes => api.patch('/me', changes));
}

export function useChangePassword() {
  const { api } = useServices();
  return useMutation({
    mutationFn: passwords => api.put('/me/password', passwords),
  });
}

export function useDeleteAccount() {
  const { api } = useServices();
  return useMutation({
    mutationFn: confirmation => api.delete('/me', confirmation),
  });
}

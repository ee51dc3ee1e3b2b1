import {
  hashKey,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';

/**
 * Sends a toggle's requests one at a time, and skips a tap that a later one has
 * replaced. `pendingVariables` are those of the last tap, until it settles, so
 * showing them is the optimistic update and the cache needs no rollback.
 */
export function useToggleMutation({ mutationKey, sendRequest, onError }) {
  const queryClient = useQueryClient();
  const isLastTap = () => queryClient.isMutating({ mutationKey }) === 1;

  const { mutate } = useMutation({
    mutationKey,
    scope: { id: hashKey(mutationKey) },
    async mutationFn(variables) {
      if (isLastTap()) {
        await sendRequest(variables);
      }
    },
    onError(error, variables) {
      if (isLastTap()) {
        onError(error, () => mutate(variables));
      }
    },
  });
  const pendingTaps = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables,
  });

  return { mutate, pendingVariables: pendingTaps.at(-1) };
}

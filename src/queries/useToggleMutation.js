import {
  hashKey,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';

const getRequestedState = mutation => mutation.state.variables;

/**
 * Sends a toggle's requests one at a time, and skips a tap that a later one has
 * replaced. `state` is the last tap's until that settles, and `confirmedState`
 * afterwards, so the cache needs no optimistic update or rollback.
 */
export function useToggleMutation({
  mutationKey,
  confirmedState,
  invertState,
  sendRequest,
  onError,
}) {
  const queryClient = useQueryClient();
  const filters = { mutationKey, status: 'pending' };
  const isLastTap = () => queryClient.isMutating(filters) === 1;

  const { mutate } = useMutation({
    mutationKey,
    scope: { id: hashKey(mutationKey) },
    async mutationFn(requestedState) {
      if (isLastTap()) {
        await sendRequest(requestedState);
      }
    },
    onError(error, requestedState) {
      if (isLastTap()) {
        onError(error, () => mutate(requestedState));
      }
    },
  });
  const requestedStates = useMutationState({
    filters,
    select: getRequestedState,
  });

  function toggleState() {
    // Not `requestedStates`: a second tap can precede the first one's render.
    const lastTap = queryClient.getMutationCache().findAll(filters).at(-1);
    mutate(invertState(lastTap ? getRequestedState(lastTap) : confirmedState));
  }

  return { state: requestedStates.at(-1) ?? confirmedState, toggleState };
}

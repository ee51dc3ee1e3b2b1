import { useToast } from '@components/common';
import { useErrorToast } from './useErrorToast';

/**
 * Returns `mutateWithRetry(variables, successMessage)` for a `mutation` that has
 * no form. A failure shows as a toast, with Retry unless it is a refusal.
 */
export function useMutateWithRetry(mutation) {
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return async function mutateWithRetry(variables, successMessage) {
    try {
      await mutation.mutateAsync(variables);
      if (successMessage) {
        showToast({ tone: 'success', message: successMessage });
      }
    } catch (error) {
      showErrorToast(error, () => mutateWithRetry(variables, successMessage));
    }
  };
}

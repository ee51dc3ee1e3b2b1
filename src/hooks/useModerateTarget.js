import { useTranslation } from 'react-i18next';
import { useConfirm } from '@components/common';
import { useApplyModeration } from '@queries/moderation';
import { useMutateWithRetry } from './useMutateWithRetry';

/**
 * `moderateTarget(action, successMessage)` applies a moderator's action. 'hide'
 * and 'dismiss' require confirmation.
 */
export function useModerateTarget({ targetType, targetId }) {
  const { t } = useTranslation('moderation');
  const requestConfirmation = useConfirm();
  const mutation = useApplyModeration();
  const applyModeration = useMutateWithRetry(mutation);

  function confirmAction(action) {
    const textOptions = { context: targetType };
    return requestConfirmation({
      title: t(`${action}.title`, textOptions),
      message: t(`${action}.message`, textOptions),
      confirmLabel: t(`${action}.label`, textOptions),
      isDestructive: action === 'hide',
    });
  }

  async function moderateTarget(action, successMessage) {
    if (action === 'restore' || (await confirmAction(action))) {
      await applyModeration({ targetType, targetId, action }, successMessage);
    }
  }

  return {
    moderateTarget,
    pendingAction: mutation.isPending ? mutation.variables.action : null,
  };
}

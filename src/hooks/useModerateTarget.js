import { useTranslation } from 'react-i18next';
import { useConfirm } from '@components/common';
import { useApplyModeration } from '@queries/moderation';
import { useMutateWithRetry } from './useMutateWithRetry';

/** `moderateTarget(action)` applies a moderator's action. 'hide' asks first. */
export function useModerateTarget({ targetType, targetId }) {
  const { t } = useTranslation('moderation');
  const requestConfirmation = useConfirm();
  const moderation = useApplyModeration();
  const applyModeration = useMutateWithRetry(moderation);
  const textOptions = { context: targetType };

  function confirmHiding() {
    return requestConfirmation({
      title: t('hide.title', textOptions),
      message: t('hide.message', textOptions),
      confirmLabel: t('hide.label', textOptions),
      isDestructive: true,
    });
  }

  async function moderateTarget(action) {
    if (action !== 'hide' || (await confirmHiding())) {
      await applyModeration(
        { targetType, targetId, action },
        t(`${action}.success`, textOptions),
      );
    }
  }

  // A recycled list row keeps the mutation state of its previous target.
  const isPending =
    moderation.isPending && moderation.variables.targetId === targetId;
  return {
    moderateTarget,
    pendingAction: isPending ? moderation.variables.action : null,
  };
}

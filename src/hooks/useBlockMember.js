import { useTranslation } from 'react-i18next';
import { useConfirm } from '@components/common';
import { useSetBlocked } from '@queries/blocks';
import { useMutateWithRetry } from './useMutateWithRetry';

export function useBlockMember({ id: memberId, nickname }) {
  const { t } = useTranslation('profile');
  const requestConfirmation = useConfirm();
  const setBlocked = useMutateWithRetry(useSetBlocked());

  async function blockMember() {
    const isConfirmed = await requestConfirmation({
      title: t('block.title', { nickname }),
      message: t('block.message'),
      confirmLabel: t('block.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await setBlocked({ memberId, isBlocked: true });
    }
  }

  function unblockMember() {
    return setBlocked(
      { memberId, isBlocked: false },
      t('unblock.success', { nickname }),
    );
  }

  return { blockMember, unblockMember };
}

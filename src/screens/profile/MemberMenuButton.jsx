import { useTranslation } from 'react-i18next';
import { IconButton, useActionMenu } from '@components/common';
import { useBlockMember } from '@hooks/useBlockMember';
import { useModerationActions } from '@hooks/useModerationActions';

export function MemberMenuButton({ member, isBlocked }) {
  const { t } = useTranslation('profile');
  const showActionMenu = useActionMenu();
  const { blockMember, unblockMember } = useBlockMember(member);
  const moderationActions = useModerationActions({
    targetType: 'user',
    targetId: member.id,
  });
  const blockAction = {
    label: t(isBlocked ? 'unblock.label' : 'block.label'),
    icon: 'account-cancel-outline',
    onPress: isBlocked ? unblockMember : blockMember,
  };

  return (
    <IconButton
      icon="dots-horizontal"
      label={t('member.menu')}
      className="-mr-1.5"
      onPress={() =>
        showActionMenu({
          title: member.nickname,
          actions: [blockAction, ...moderationActions],
        })
      }
    />
  );
}

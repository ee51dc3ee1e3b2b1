import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton, useActionMenu, useConfirm } from '@components/common';
import { useErrorToast } from '@hooks/useErrorToast';
import { useModerationActions } from '@hooks/useModerationActions';
import { selectMemberId } from '@store/authSlice';

/** Edit and Delete on the viewer's own `post`, and moderation actions on any other. */
export function PostMenuButton({
  targetType,
  post,
  onEdit,
  onDelete,
  ...buttonProps
}) {
  const { t } = useTranslation('thread');
  const viewerId = useSelector(selectMemberId);
  const showActionMenu = useActionMenu();
  const requestConfirmation = useConfirm();
  const showErrorToast = useErrorToast();
  const isHidden = post.status === 'hidden';
  const moderationActions = useModerationActions({
    targetType,
    targetId: post.id,
    isHidden,
  });

  async function deletePost() {
    try {
      await onDelete();
    } catch (error) {
      showErrorToast(error, deletePost);
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t(`menu.${targetType}.deleteTitle`),
      message: t(`menu.${targetType}.deleteMessage`),
      confirmLabel: t('menu.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePost();
    }
  }

  function getActions() {
    const editAction = {
      label: t('menu.edit'),
      icon: 'pencil-outline',
      onPress: onEdit,
    };
    const deleteAction = {
      label: t('menu.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    };
    if (post.author?.id !== viewerId) {
      return moderationActions;
    }
    return isHidden ? [deleteAction] : [editAction, deleteAction];
  }

  return (
    <IconButton
      icon="dots-horizontal"
      label={t(`menu.${targetType}.label`)}
      onPress={() =>
        showActionMenu({
          title: t(`menu.${targetType}.label`),
          actions: getActions(),
        })
      }
      {...buttonProps}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Pill } from '@components/common';
import { useErrorToast } from '@hooks/useErrorToast';
import { useFollow } from '@queries/follows';

export function FollowButton({ question }) {
  const { t } = useTranslation('thread');
  const showErrorToast = useErrorToast();
  const { isFollowing, toggleFollow } = useFollow(question, showErrorToast);

  return (
    <Pill
      role="switch"
      icon={isFollowing ? 'bell-check' : 'bell-plus-outline'}
      label={t('question.follow')}
      accessibilityHint={t('question.followHint')}
      isSelected={isFollowing}
      onPress={toggleFollow}
    />
  );
}

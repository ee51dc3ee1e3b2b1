import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMeQuery } from '@queries/me';
import { useModerateTarget } from './useModerateTarget';

/**
 * Returns action menu entries for another member or their post: Report and, for
 * a moderator, Hide or Restore.
 */
export function useModerationActions({ targetType, targetId, isHidden }) {
  const { t } = useTranslation('moderation');
  const { data: isModerator } = useMeQuery(me => me.isModerator);
  const navigation = useNavigation();
  const { moderateTarget } = useModerateTarget({ targetType, targetId });
  const action = isHidden ? 'restore' : 'hide';

  const reportEntry = {
    label: t('report.label'),
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { targetType, targetId }),
  };
  const moderatorEntry = {
    label: t(`${action}.label`, { context: targetType }),
    icon: 'shield-outline',
    isDestructive: !isHidden,
    onPress: () =>
      moderateTarget(action, t(`${action}.success`, { context: targetType })),
  };

  if (!isModerator) {
    return [reportEntry];
  }
  return isHidden ? [moderatorEntry] : [reportEntry, moderatorEntry];
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/common';
import { useUnreadCount } from '@queries/notifications';

export function NotificationsButton() {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0
          ? t('unreadNotifications', { unreadCount })
          : t('notifications')
      }
      badgeCount={unreadCount}
      className="-mr-2.5"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

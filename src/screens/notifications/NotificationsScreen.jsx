import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  PaginatedList,
  StackScreen,
} from '@components/common';
import { useMutateWithRetry } from '@hooks/useMutateWithRetry';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '@queries/notifications';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const markRead = useMutateWithRetry(useMarkNotificationsRead());

  return (
    <StackScreen
      title={t('title')}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="check-all"
            color="action"
            label={t('markAllRead')}
            onPress={() => markRead()}
          />
        )
      }
    >
      <PaginatedList
        list={notifications}
        renderItem={({ item }) => <NotificationCard notification={item} />}
        emptyState={
          <EmptyState title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </StackScreen>
  );
}

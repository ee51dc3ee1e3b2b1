import { useCallback } from 'react';
import { navigationRef } from '@navigation/navigationRef';
import { useMarkNotificationsRead } from '@queries/notifications';

/** Returns a function that opens a PushTarget and marks its notification read. */
export function useOpenNotification() {
  const { mutate: markRead } = useMarkNotificationsRead();
  return useCallback(
    ({ notificationId, screen, params }) => {
      markRead([notificationId]);
      navigationRef.navigate(screen, params);
    },
    [markRead],
  );
}

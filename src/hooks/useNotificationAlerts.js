import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@components/common';
import { useServices } from '@services/ServicesProvider';
import {
  formatNotification,
  getNotificationTarget,
} from '@utils/notifications';
import { useOpenNotification } from './useOpenNotification';

/** Shows each new notification through the push service, or else as a toast. */
export function useNotificationAlerts() {
  const { t } = useTranslation('notifications');
  const { realtime, push } = useServices();
  const showToast = useToast();
  const openNotification = useOpenNotification();
  const [hasPushPermission, setHasPushPermission] = useState(false);

  const showAlert = useEffectEvent(notification => {
    const { title, body } = formatNotification(notification, t);
    const target = getNotificationTarget(notification);
    if (hasPushPermission) {
      push.showLocal(title, body, target);
    } else {
      showToast({
        message: title,
        tone: notification.type === 'lamp' ? 'lamp' : 'info',
        action: { label: t('open'), onPress: () => openNotification(target) },
      });
    }
  });

  useEffect(() => {
    push?.register().then(setHasPushPermission);
    return push?.onMessage(openNotification);
  }, [push, openNotification]);

  useEffect(
    () =>
      realtime.onEvent(event => {
        if (event.type === 'notification.created') {
          showAlert(event.notification);
        }
      }),
    [realtime],
  );
}

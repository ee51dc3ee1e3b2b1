import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

const ANDROID_CHANNEL = {
  id: 'activity',
  name: 'Lamplike',
  importance: AndroidImportance.HIGH,
};

/** @returns {import('@services/push').PushService} */
export function createPushService() {
  const callbacks = new Set();

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      const target = JSON.parse(detail.notification.data.target);
      callbacks.forEach(callback => callback(target));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      await notifee.createChannel(ANDROID_CHANNEL);
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus === AuthorizationStatus.AUTHORIZED;
    },

    onMessage(callback) {
      callbacks.add(callback);
      return () => {
        callbacks.delete(callback);
      };
    },

    async showLocal(title, body, target) {
      await notifee.displayNotification({
        title: escapeText(title),
        body: escapeText(body),
        data: { target: JSON.stringify(target) },
        android: {
          channelId: ANDROID_CHANNEL.id,
          smallIcon: 'ic_launcher_monochrome',
          pressAction: { id: 'default' },
        },
      });
    },
  };
}

/** notifee parses `title` and `body` as HTML on Android. */
function escapeText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

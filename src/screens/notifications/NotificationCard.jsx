import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, RelativeTime, Text } from '@components/common';
import { useOpenNotification } from '@hooks/useOpenNotification';
import {
  formatNotification,
  getNotificationTarget,
} from '@utils/notifications';

const AI_ICON_PROPS = { name: 'creation', color: 'ai' };
const ICON_PROPS_BY_TYPE = {
  reply: { name: 'comment-outline', color: 'action' },
  lamp: { name: 'lamp-lit', color: 'lamp' },
  title: { name: 'sprout-outline', color: 'action' },
};

export function NotificationCard({ notification }) {
  const { t } = useTranslation('notifications');
  const openNotification = useOpenNotification();
  const { type, actor, read: isRead, createdAt } = notification;
  const { title, body } = formatNotification(notification, t);
  const isAiReply = type === 'reply' && !actor;

  return (
    <Card
      className="flex-row gap-3"
      onPress={() => openNotification(getNotificationTarget(notification))}
    >
      <Icon
        size={24}
        {...(isAiReply ? AI_ICON_PROPS : ICON_PROPS_BY_TYPE[type])}
      />
      <View className="flex-1 gap-1">
        <Text variant={isRead ? 'body' : 'bodyBold'}>{title}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {body}
        </Text>
        <View className="min-h-6 flex-row items-center justify-between">
          <RelativeTime timestamp={createdAt} />
          {!isRead && <Badge label={t('unread')} />}
        </View>
      </View>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '@components/common';

// Enough to fill one row on the widest phone. Icons that wrap are clipped.
const MAX_ICON_COUNT = 16;

export function LampCollection({ profile, isOwn }) {
  const { t } = useTranslation('profile');
  const { lampsReceived, peopleHelped } = profile;
  const hasLamps = lampsReceived > 0;
  const iconCount = Math.min(lampsReceived, MAX_ICON_COUNT);
  const keyPrefix = isOwn ? 'lamps.own' : 'lamps.member';

  return (
    <Card tone="lamp" className="gap-1.5">
      <View className="h-7 flex-row flex-wrap overflow-hidden">
        {!hasLamps && <Icon name="lamp" size={28} color="lamp-ink" />}
        {Array.from({ length: iconCount }, (_, index) => (
          <Icon key={index} name="lamp-lit" size={28} color="lamp" />
        ))}
      </View>
      <Text variant="small" color="lamp-ink">
        <Text variant="smallBold" color="lamp-ink">
          {t('lamps.count', { count: lampsReceived })}
        </Text>
        {' · '}
        {hasLamps
          ? t(`${keyPrefix}.helped`, { count: peopleHelped })
          : t(`${keyPrefix}.empty`)}
      </Text>
    </Card>
  );
}

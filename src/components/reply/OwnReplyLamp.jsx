import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@components/common';
import { useIsNarrow } from '@hooks/useIsNarrow';

/** The disabled lamp button on the viewer's own reply, with the reason. */
export function OwnReplyLamp({ lampCount }) {
  const { t } = useTranslation('thread');
  const isNarrow = useIsNarrow();
  const hasLamps = lampCount > 0;

  return (
    <Pressable
      disabled
      role="switch"
      aria-checked={false}
      aria-label={t('lamp.ownLabel', { count: lampCount })}
      className={clsx(
        'min-h-11 flex-row items-center gap-2',
        isNarrow ? 'w-full' : 'flex-1',
      )}
    >
      <View className="min-h-10 flex-row items-center gap-1 rounded-full bg-page pl-3 pr-4">
        <Icon
          name={hasLamps ? 'lamp-lit' : 'lamp'}
          color={hasLamps ? 'lamp' : 'muted'}
        />
        <Text variant="smallBold" color={hasLamps ? 'lamp-ink' : 'muted'}>
          {lampCount}
        </Text>
      </View>
      <Text variant="caption" color="muted" className="flex-1">
        {t('lamp.own')}
      </Text>
    </Pressable>
  );
}

import { clsx } from 'clsx';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const DURATION_MS = 5000;
const DURATION_WITH_ACTION_MS = 10_000;

const ICON_PROPS_BY_TONE = {
  info: { name: 'information-outline', color: 'action' },
  success: { name: 'check-circle-outline', color: 'action' },
  error: { name: 'alert-circle-outline', color: 'danger' },
  lamp: { name: 'lamp-lit', color: 'lamp' },
};

export function Toast({ message, tone = 'info', action, onDismiss }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  useAnnouncement(message);
  useAutoDismiss(Boolean(action), onDismiss);

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.container, { top, left, right }]}
    >
      <View
        className="flex-row items-center gap-2.5 rounded-2xl border border-line-strong bg-card py-1 pl-3.5 pr-1"
        style={styles.shadow}
      >
        <Icon {...ICON_PROPS_BY_TONE[tone]} />
        <View className="flex-1 flex-row flex-wrap items-center justify-end">
          <Text
            role="alert"
            variant="small"
            className={clsx(
              'min-w-0 grow py-2',
              isNarrow ? 'w-full' : 'basis-36',
            )}
          >
            {message}
          </Text>
          {action && (
            <Button
              variant="text"
              isCompact
              label={action.label}
              onPress={handleActionPress}
            />
          )}
        </View>
        <IconButton
          icon="close"
          label={t('dismiss')}
          color="muted"
          className="-ml-2.5"
          onPress={onDismiss}
        />
      </View>
    </Animated.View>
  );
}

/** With a screen reader, reaching an action takes too long for any timeout. */
function useAutoDismiss(hasAction, onDismiss) {
  useEffect(() => {
    const durationMs = hasAction ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(onDismiss, durationMs);
    AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
      if (isEnabled && hasAction) {
        clearTimeout(timer);
      }
    });
    return () => clearTimeout(timer);
  }, [hasAction, onDismiss]);
}

const styles = StyleSheet.create({
  // The top margin keeps the header's buttons reachable.
  container: { position: 'absolute', marginHorizontal: 12, marginTop: 62 },
  shadow: { boxShadow: '0 6px 20px rgba(3, 7, 18, 0.2)' },
});

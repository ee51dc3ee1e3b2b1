import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon, Text, useToast } from '@components/common';
import { useErrorToast } from '@hooks/useErrorToast';
import { useThemeColors } from '@hooks/useThemeColors';
import { useLamp } from '@queries/lamps';

const FLARE_RISE = { duration: 160 };
const FLARE_FADE = { duration: 640 };

/** Reanimated skips the flare under reduced motion, which leaves a still glow. */
export function LampButton({ reply }) {
  const { t } = useTranslation('thread');
  const colors = useThemeColors();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { isLit, lampCount, canToggle, toggleLamp } = useLamp(
    reply,
    showErrorToast,
  );

  const flare = useSharedValue(0);
  const glowStyle = useAnimatedStyle(() => ({
    opacity: 0.35 + 0.65 * flare.get(),
  }));
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.4 * flare.get() }],
  }));
  const shadowStyle = { boxShadow: `0 0 16px 3px ${colors.lamp}` };

  function handlePress() {
    if (!canToggle()) {
      showToast({
        tone: 'lamp',
        message: t('errors:codes.unlight_window_closed'),
      });
      return;
    }
    if (!isLit) {
      flare.set(
        withSequence(withTiming(1, FLARE_RISE), withTiming(0, FLARE_FADE)),
      );
    }
    toggleLamp();
  }

  return (
    <Pressable
      role="switch"
      aria-checked={isLit}
      onPress={handlePress}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View>
        {isLit && (
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              styles.glow,
              shadowStyle,
              glowStyle,
            ]}
          />
        )}
        <View
          className={clsx(
            'min-h-10 flex-row items-center gap-1.5 rounded-full border pl-3 pr-4',
            isLit ? 'border-lamp bg-lamp-soft' : 'border-line-strong',
          )}
        >
          <Animated.View style={iconStyle}>
            <Icon
              name={isLit ? 'lamp-lit' : 'lamp'}
              color={isLit ? 'lamp' : 'ink'}
            />
          </Animated.View>
          <Text
            variant={isLit ? 'smallBold' : 'small'}
            color={isLit ? 'lamp-ink' : 'ink'}
            className="shrink"
          >
            {t(isLit ? 'lamp.lit' : 'lamp.unlit', { lampCount })}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ glow: { borderRadius: 999 } });

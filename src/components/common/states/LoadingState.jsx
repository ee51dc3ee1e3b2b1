import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../layout/Card';

/** Pulsing skeleton cards. Reanimated skips the pulse under reduced motion. */
export function LoadingState({ cardCount = 4, className }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className={className}
    >
      <Animated.View style={pulseStyle}>
        <View className="gap-2.5">
          {Array.from({ length: cardCount }, (_, index) => (
            <Card key={index} className="gap-3">
              <View className="h-5 w-20 rounded-full bg-line" />
              <View className="h-4 rounded-full bg-line" />
              <View className="h-4 w-3/5 rounded-full bg-line" />
            </Card>
          ))}
        </View>
      </Animated.View>
    </View>
  );
}

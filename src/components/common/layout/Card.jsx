import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

const TONE_CLASSES = {
  plain: 'border-line bg-card',
  lamp: 'border-lamp/50 bg-lamp-soft',
  ai: 'border-dashed border-ai bg-ai-soft',
};

/** A rounded surface. It is a button if it has `onPress`. */
export function Card({ tone = 'plain', onPress, className, ...viewProps }) {
  const cardClassName = clsx(
    'rounded-2xl border p-4',
    TONE_CLASSES[tone],
    className,
  );

  if (!onPress) {
    return <View className={cardClassName} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(cardClassName, 'active:opacity-70')}
      {...viewProps}
    />
  );
}

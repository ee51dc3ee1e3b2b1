import { clsx } from 'clsx';
import { View } from 'react-native';
import { MaxFontScaleContext } from '../display/Text';

// A header does not scroll away, so larger text would crowd out the content.
const MAX_FONT_SCALE = 1.3;

/** A screen's top row. `actions` wrap below `children` if both do not fit. */
export function HeaderBar({ actions, className, children }) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View className={clsx('justify-center', className)}>
        <View className="flex-row flex-wrap items-center justify-end gap-x-1">
          {children}
          <View className="flex-row items-center gap-1">{actions}</View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

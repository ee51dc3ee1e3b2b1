import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The page background, padded clear of the system bars. */
export function Screen({ hasBottomInset = true, children }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return (
    <View className="flex-1 bg-page" style={padding}>
      {children}
    </View>
  );
}

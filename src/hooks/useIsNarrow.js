import { useWindowDimensions } from 'react-native';

const SMALLEST_PHONE_WIDTH = 320;

/** True if a line holds less text than a `minWidth` window does at 100% text size. */
export function useIsNarrow(minWidth = SMALLEST_PHONE_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

import { useWindowDimensions } from 'react-native';

const SMALLEST_PHONE_WIDTH = 320;

/** True if a line holds less text than the smallest phone's does at 100% text size. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SMALLEST_PHONE_WIDTH;
}

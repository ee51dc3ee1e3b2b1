import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { addResumeListener } from '@queries/client/deviceState';

const MAX_TOP_OFFSET = 100;

/**
 * Refreshes `list` when its tab is pressed or its screen, the app or the network
 * returns, unless it is scrolled: new items would move what is being read.
 * Returns its onScroll handler.
 */
export function useRefreshAtTop(list) {
  const navigation = useNavigation();
  const scrollOffsetRef = useRef(0);

  const refreshIfAtTop = useEffectEvent(() => {
    if (scrollOffsetRef.current <= MAX_TOP_OFFSET && !list.query.isFetching) {
      // A failure shows through `list.query.isRefetchError`.
      list.refreshList().catch(() => {});
    }
  });

  useEffect(
    () => navigation.addListener('focus', () => refreshIfAtTop()),
    [navigation],
  );
  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          refreshIfAtTop();
        }
      }),
    [navigation],
  );
  useEffect(() => addResumeListener(() => refreshIfAtTop()), []);

  return function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  };
}

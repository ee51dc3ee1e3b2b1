import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Reports connectivity and foreground state to Query. Returns a cleanup function. */
export function observeDeviceState() {
  // NetInfo's reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', appState =>
    focusManager.setFocused(appState === 'active'),
  );

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
  };
}

/** Calls `listener` when the app returns to the foreground or the network returns. */
export function addResumeListener(listener) {
  const cleanups = [focusManager, onlineManager].map(manager =>
    manager.subscribe(isActive => isActive && listener()),
  );
  return () => cleanups.forEach(cleanup => cleanup());
}

import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as from a toast or a notification. */
export const navigationRef = createNavigationContainerRef();

import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { i18n } from '@locales/i18n';
import { removePersistedCache } from '@queries/client/persistence';
import { getDeviceLanguage } from '@utils/deviceLocale';
import {
  accountDeleted,
  authSlice,
  onboardingFinished,
  selectAuth,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from './authSlice';
import { loadSession, removeSession, saveSession } from './sessionStorage';

/** Creates the store, makes it the token source of `api` and restores the session. */
export function createStore(api) {
  const store = configureStore({
    reducer: { auth: authSlice.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware().prepend(createSessionMiddleware()),
    devTools: false,
  });

  api.setAuthHandlers({
    getToken: () => selectAuth(store.getState()).token,
    onUnauthenticated: () => store.dispatch(sessionExpired()),
  });
  loadSession().then(session => store.dispatch(sessionRestored(session)));

  return store;
}

function createSessionMiddleware() {
  const { middleware, startListening } = createListenerMiddleware();

  startListening({
    matcher: isAnyOf(signedIn, onboardingFinished),
    effect: (_action, { getState }) => saveSession(selectAuth(getState())),
  });
  // Drafts have their own per-account keys, so they outlive the session.
  startListening({
    matcher: isAnyOf(signedOut, sessionExpired, accountDeleted),
    effect: () =>
      Promise.all([
        removeSession(),
        removePersistedCache(),
        Image.clearMemoryCache(),
        Image.clearDiskCache(),
      ]),
  });
  // The sign-in screens have no language setting, and a new account inherits theirs.
  startListening({
    actionCreator: signedOut,
    effect: () => i18n.changeLanguage(getDeviceLanguage()),
  });

  return middleware;
}

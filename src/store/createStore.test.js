import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { i18n } from '@locales/i18n';
import { selectAuth, sessionExpired, signedIn, signedOut } from './authSlice';
import { createStore } from './createStore';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const SESSION = { token: 'token', user: { id: '1' } };

async function createRestoredStore() {
  const store = createStore({ setAuthHandlers: jest.fn() });
  await new Promise(resolve => store.subscribe(resolve));
  return store;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('restores the session on a cold start', async () => {
  (await createRestoredStore()).dispatch(signedIn(SESSION));

  const store = await createRestoredStore();

  expect(selectAuth(store.getState())).toMatchObject(SESSION);
});

test('starts signed out if the stored session is corrupt', async () => {
  await AsyncStorage.setItem('session', '{"token":');

  const store = await createRestoredStore();

  expect(selectAuth(store.getState())).toMatchObject({
    isRestored: true,
    token: null,
  });
});

test('signing out restores the phone’s language', async () => {
  const store = await createRestoredStore();
  await i18n.changeLanguage('ko');

  store.dispatch(signedOut());

  expect(i18n.language).toBe('en');
});

describe.each([signedOut(), sessionExpired()])('$type', action => {
  beforeEach(async () => {
    const store = await createRestoredStore();
    store.dispatch(signedIn(SESSION));
    await AsyncStorage.setItem('queryCache', '{}');
    await AsyncStorage.setItem('draft', '{}');
    store.dispatch(action);
  });

  test('removes only the session and the query cache', async () => {
    expect(await AsyncStorage.getAllKeys()).toEqual(['draft']);
  });

  test('clears the image cache', () => {
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

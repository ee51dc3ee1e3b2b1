import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'session';

/** Resolves to null if no session is stored or the stored one is unreadable. */
export async function loadSession() {
  try {
    return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  } catch {
    return null;
  }
}

export function saveSession({ token, user }) {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ token, user }));
}

export function removeSession() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

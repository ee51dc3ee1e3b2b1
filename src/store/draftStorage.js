import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * @typedef {object} StoredDraft
 * @property {object} values The form's values, including `photos`.
 * @property {string} idempotencyKey Identifies the post that the draft becomes.
 */

export function getDraftKey(memberId, draftName) {
  return `draft/${memberId}/${draftName}`;
}

export async function listDraftKeys(memberId) {
  const keyPrefix = getDraftKey(memberId, '');
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter(storageKey => storageKey.startsWith(keyPrefix));
}

/** Resolves to null if no draft is stored or the stored one is unreadable. */
export async function loadDraft(draftKey) {
  try {
    return JSON.parse(await AsyncStorage.getItem(draftKey));
  } catch {
    return null;
  }
}

export function saveDraft(draftKey, { values, idempotencyKey }) {
  return AsyncStorage.setItem(
    draftKey,
    JSON.stringify({ values, idempotencyKey }),
  );
}

export function removeDraft(draftKey) {
  return AsyncStorage.removeItem(draftKey);
}

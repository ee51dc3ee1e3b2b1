import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { serializeCache } from './serializeCache';

const STORAGE_KEY = 'queryCache';

/** Persists the queries of `memberId` that set `meta: { isPersisted: true }`. */
export function createPersistOptions({ memberId, isSignedIn }) {
  const storage = {
    getItem: key => AsyncStorage.getItem(key),
    removeItem: key => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      // Writes are throttled, so one can become due after sign-out.
      if (isSignedIn()) {
        await AsyncStorage.setItem(key, value);
      }
    },
  };

  return {
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      storage,
      serialize: serializeCache,
    }),
    // A cache that another account saved is discarded instead of restored.
    buster: memberId,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function removePersistedCache() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

// Data outlives a network failure, but not a refusal such as a 404.
function shouldPersistQuery({ meta, state }) {
  return (
    Boolean(meta?.isPersisted) &&
    state.data !== undefined &&
    !state.error?.isRefusal
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { ApiError } from '@services/api/ApiError';
import { createQueryClient } from './createQueryClient';
import { createPersistOptions } from './persistence';

let queryClient;

function fetchQuery(key, queryFn, meta = { isPersisted: true }) {
  jest.advanceTimersByTime(1);
  return queryClient.prefetchQuery({
    queryKey: [key],
    queryFn,
    meta,
    staleTime: 0,
  });
}

function saveCache({ isSignedIn = true } = {}) {
  return persistQueryClientSave({
    queryClient,
    ...createPersistOptions({ memberId: '1', isSignedIn: () => isSignedIn }),
  });
}

async function restoreQueryKeys(memberId = '1') {
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions({ memberId }),
  });
  return restoredClient.getQueriesData({}).map(([[key]]) => key);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  queryClient = createQueryClient();
  await fetchQuery('feed', () => 'questions');
});

test('persists only the queries that opt in', async () => {
  await fetchQuery('search', () => 'results', {});
  await saveCache();

  expect(await restoreQueryKeys()).toEqual(['feed']);
});

test("does not restore another account's cache", async () => {
  await saveCache();

  expect(await restoreQueryKeys('2')).toEqual([]);
});

test('writes nothing after sign-out', async () => {
  await saveCache({ isSignedIn: false });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each([
  { code: 'offline', expectedKeys: ['feed'] },
  { code: 'not_found', status: 404, expectedKeys: [] },
])(
  'persists $expectedKeys after a refetch fails with $code',
  async ({ expectedKeys, ...error }) => {
    await fetchQuery('feed', () => Promise.reject(new ApiError(error)));
    await saveCache();

    expect(await restoreQueryKeys()).toEqual(expectedKeys);
  },
);

test('drops the oldest queries that exceed the limit in UTF-8 bytes', async () => {
  const textOf400Kilobytes = '등'.repeat(133_000);
  for (const key of ['oldest', 'older', 'newest']) {
    await fetchQuery(key, () => textOf400Kilobytes);
  }
  await saveCache();

  expect(await restoreQueryKeys()).toEqual(['newest', 'older', 'feed']);
});

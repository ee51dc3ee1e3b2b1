import { DAY_MS } from '@lamplike/rules';
import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // An offline read fails at once, so its screen shows an error state.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount === 0 && error.code === 'unreachable',
        staleTime: STALE_TIME_MS,
        gcTime: DAY_MS,
      },
      // The default mode would queue an offline write and send it without a tap.
      mutations: { networkMode: 'always' },
    },
  });
}

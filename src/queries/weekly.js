import { useQuery } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { useMe } from './me';

/** Refetches each time `isSubscribed` becomes true, and never while it is false. */
export function useWeekly({ isSubscribed }) {
  const { api } = useServices();
  const { timezone, language } = useMe();
  return useQuery({
    // The server takes the week's bounds and the sort order from these settings.
    queryKey: ['weekly', timezone, language],
    queryFn: ({ signal }) => api.get('/weekly', { signal }),
    subscribed: isSubscribed,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

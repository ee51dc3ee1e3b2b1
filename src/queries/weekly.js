import { useQuery } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { useMe } from './me';

export function useWeekly() {
  const { api } = useServices();
  const { timezone, language } = useMe();
  return useQuery({
    // The server takes the week's bounds and the sort order from these settings.
    queryKey: ['weekly', timezone, language],
    queryFn: ({ signal }) => api.get('/weekly', { signal }),
    meta: { isPersisted: true },
  });
}

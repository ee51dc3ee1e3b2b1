import { useQuery } from '@tanstack/react-query';
import { useServices } from '@services/ServicesProvider';
import { ME_QUERY_KEY, useMeMutation } from './me';
import { useCursorList } from './useCursorList';

export function useTitles() {
  const { api } = useServices();
  return useQuery({
    queryKey: ['titles'],
    queryFn: ({ signal }) => api.get('/titles', { signal }),
    select: response => response.items,
    meta: { isPersisted: true },
  });
}

export function useBuyTitle() {
  const { api } = useServices();
  return useMeMutation(titleId => api.post(`/titles/${titleId}/buy`));
}

export function useEquipTitle() {
  const { api } = useServices();
  return useMeMutation(titleId => api.post(`/titles/${titleId}/equip`));
}

export function useLumenEntries() {
  return useCursorList({
    queryKey: [...ME_QUERY_KEY, 'lumens'],
    path: '/me/lumens',
    staleTime: 0,
  });
}

import {
  CancelledError,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@services/ServicesProvider';

/**
 * Reads a `{ items, nextCursor }` list from `path`. Other options go to
 * useInfiniteQuery. The result is the `list` prop of PaginatedList.
 */
export function useCursorList({ queryKey, path, params, ...queryOptions }) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  const options = {
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...queryOptions,
  };
  const query = useInfiniteQuery(options);
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );

  // query.refetch() would request every loaded page, one after another.
  async function refreshList() {
    await queryClient.cancelQueries({ queryKey, exact: true });
    try {
      await queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 });
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        throw error;
      }
    }
  }

  return { query, items, refreshList };
}

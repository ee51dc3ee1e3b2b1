import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@services/ServicesProvider';

/**
 * Reads a `{ items, nextCursor }` list from `path`. Other options go to
 * useInfiniteQuery. The result is the `list` prop of PaginatedList.
 */
export function useCursorList({ queryKey, path, params, ...queryOptions }) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...queryOptions,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );

  // query.refetch() would request every loaded page, one after another.
  async function refreshList() {
    const firstPage = await api.get(path, { params });
    await queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, {
      pages: [firstPage],
      pageParams: [null],
    });
  }

  return { query, items, refreshList };
}

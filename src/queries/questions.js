import { MINUTE_MS } from '@lamplike/rules';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useServices } from '@services/ServicesProvider';
import { truncatePages } from './client/serializeCache';
import { useCursorList } from './useCursorList';

/** The prefix of every paginated list of questions. */
const QUESTION_LISTS_QUERY_KEY = ['questions'];
export const MEMBER_QUESTIONS_QUERY_KEY = [
  ...QUESTION_LISTS_QUERY_KEY,
  'member',
];

const SEARCH_CACHE_OPTIONS = { gcTime: MINUTE_MS };

export function useFeed({ filter, subject, searchQuery }) {
  const queryClient = useQueryClient();
  const queryKey = useMemo(
    () => [...QUESTION_LISTS_QUERY_KEY, 'feed', filter, subject, searchQuery],
    [filter, subject, searchQuery],
  );

  // The next mount starts at the top, and its refetch requests every cached page.
  useEffect(
    () => () => {
      queryClient.setQueryData(queryKey, list => truncatePages(list, 1));
    },
    [queryClient, queryKey],
  );

  return useCursorList({
    queryKey,
    path: '/questions',
    params: { filter, subject, q: searchQuery || null },
    refetchOnMount: 'always',
    // These would move the list while it is being read; see useRefreshAtTop.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    ...(searchQuery ? SEARCH_CACHE_OPTIONS : { meta: { isPersisted: true } }),
  });
}

export function useMemberQuestions(memberId) {
  return useCursorList({
    queryKey: [...MEMBER_QUESTIONS_QUERY_KEY, memberId],
    path: `/users/${memberId}/questions`,
    meta: { isPersisted: true },
  });
}

/** Keeps the previous title's results until those of `title` arrive. */
export function useSimilarQuestions(title) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['similarQuestions', title],
    queryFn: ({ signal }) =>
      title
        ? api.get('/questions/similar', { params: { title }, signal })
        : { items: [] },
    placeholderData: keepPreviousData,
    ...SEARCH_CACHE_OPTIONS,
  });
}

export function updateListedQuestion(queryClient, question) {
  updateListsContaining(queryClient, question.id, items =>
    items.map(item => (item.id === question.id ? question : item)),
  );
}

export function removeListedQuestion(queryClient, questionId) {
  updateListsContaining(queryClient, questionId, items =>
    items.filter(item => item.id !== questionId),
  );
}

function updateListsContaining(queryClient, questionId, updateItems) {
  queryClient.setQueriesData(
    {
      queryKey: QUESTION_LISTS_QUERY_KEY,
      predicate: ({ state }) =>
        state.data?.pages.some(page =>
          page.items.some(item => item.id === questionId),
        ),
    },
    list => ({
      ...list,
      pages: list.pages.map(page => ({
        ...page,
        items: updateItems(page.items),
      })),
    }),
  );
}

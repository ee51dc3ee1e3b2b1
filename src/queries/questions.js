import { useCursorList } from './useCursorList';

/** The prefix of every paginated list of questions. */
export const QUESTION_LISTS_QUERY_KEY = ['questionLists'];

// An automatic refetch requests every loaded page, one after another.
const MAX_REFETCHED_PAGE_COUNT = 3;

function shouldRefetchList({ state }) {
  return (state.data?.pages.length ?? 0) <= MAX_REFETCHED_PAGE_COUNT;
}

export function getFeedQueryKey({ filter, subject = null, searchQuery = '' }) {
  return [...QUESTION_LISTS_QUERY_KEY, 'feed', filter, subject, searchQuery];
}

export function useFeed({ filter, subject, searchQuery }) {
  return useCursorList({
    queryKey: getFeedQueryKey({ filter, subject, searchQuery }),
    path: '/questions',
    params: { filter, subject, q: searchQuery || undefined },
    refetchOnWindowFocus: shouldRefetchList,
    refetchOnReconnect: shouldRefetchList,
    meta: { isPersisted: !searchQuery },
  });
}

export function useMemberQuestions(memberId) {
  return useCursorList({
    queryKey: [...QUESTION_LISTS_QUERY_KEY, 'member', memberId],
    path: `/users/${memberId}/questions`,
  });
}

/** Returns the question from any cached list. Its `body` may be truncated. */
export function findListedQuestion(queryClient, questionId) {
  return queryClient
    .getQueriesData({ queryKey: QUESTION_LISTS_QUERY_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(question => question.id === questionId);
}

export function updateListedQuestion(queryClient, question) {
  updateListItems(queryClient, items =>
    items.map(item => (item.id === question.id ? question : item)),
  );
}

export function removeListedQuestion(queryClient, questionId) {
  updateListItems(queryClient, items =>
    items.filter(item => item.id !== questionId),
  );
}

function updateListItems(queryClient, updateItems) {
  const filters = { queryKey: QUESTION_LISTS_QUERY_KEY };
  queryClient.setQueriesData(
    filters,
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: updateItems(page.items),
        })),
      },
  );
  // setQueriesData marks a list as fresh, but only the server knows its membership.
  queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
}

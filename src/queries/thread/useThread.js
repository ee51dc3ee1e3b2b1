import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '@services/ServicesProvider';
import {
  fetchThread,
  getThreadKey,
  refreshThread,
  requestReplyPage,
  updateThread,
  waitForThreadFetch,
} from './threadCache';
import { appendPage, findReply } from './threadData';

export function useThread(questionId, throughReplyId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getThreadKey(questionId),
    queryFn: () =>
      fetchThread({ api, queryClient }, questionId, throughReplyId),
    meta: { isPersisted: true },
  });
}

/** Returns a mutation that appends the page of replies after its `cursor` variable. */
export function useLoadReplyPage(questionId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: cursor =>
      extendThread(queryClient, questionId, () =>
        requestReplyPage(api, questionId, cursor),
      ),
  });
}

/** Returns a function that extends the thread until it has `replyId`, if that exists. */
export function useLoadThroughReply(questionId) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  return useCallback(
    async replyId => {
      const isLoaded = () =>
        findReply(queryClient.getQueryData(getThreadKey(questionId)), replyId);

      if (!isLoaded()) {
        await waitForThreadFetch(queryClient, questionId);
      }
      if (!isLoaded()) {
        await extendThread(queryClient, questionId, async () => {
          const { replies, nextCursor } = await api.get(
            `/questions/${questionId}`,
            {
              params: { through: replyId },
            },
          );
          return { items: replies, nextCursor };
        });
      }
    },
    [api, queryClient, questionId],
  );
}

async function extendThread(queryClient, questionId, requestPage) {
  const getState = () => queryClient.getQueryState(getThreadKey(questionId));
  const initialUpdateCount = getState().dataUpdateCount;
  const page = await requestPage();
  const { dataUpdateCount, fetchStatus } = getState();

  updateThread(queryClient, questionId, thread => appendPage(thread, page));
  // An event during the request may concern a reply of this page.
  if (dataUpdateCount !== initialUpdateCount || fetchStatus === 'fetching') {
    refreshThread(queryClient, questionId);
  }
}

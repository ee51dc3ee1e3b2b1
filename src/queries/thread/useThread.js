import {
  notifyManager,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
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

/** The query's `data` is null if the question is deleted or hidden from the viewer. */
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

/** Returns a mutation that extends the thread through its `replyId` variable. */
export function useLoadThroughReply(questionId) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  function isLoaded(replyId) {
    const thread = queryClient.getQueryData(getThreadKey(questionId));
    return Boolean(findReply(thread, replyId));
  }

  async function requestReplies(through) {
    const { replies, nextCursor } = await api.get(`/questions/${questionId}`, {
      params: { through },
    });
    return { items: replies, nextCursor };
  }

  return useMutation({
    async mutationFn(replyId) {
      if (!isLoaded(replyId)) {
        await waitForThreadFetch(queryClient, questionId);
      }
      if (!isLoaded(replyId)) {
        await extendThread(queryClient, questionId, () =>
          requestReplies(replyId),
        );
      }
      // Observers are notified on a timer. Until then, the list lacks the reply.
      await new Promise(resolve => notifyManager.schedule(resolve));
    },
  });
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

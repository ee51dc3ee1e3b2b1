import { PAGE_SIZES } from '@lamplike/rules';
import { removeListedQuestion, updateListedQuestion } from '../questions';
import {
  appendPage,
  createThread,
  getLatestId,
  updateQuestion,
} from './threadData';

const activeFetches = new Set();

export const THREADS_QUERY_KEY = ['thread'];

export function getThreadKey(questionId) {
  return [...THREADS_QUERY_KEY, questionId];
}

/**
 * Applies `update` to the cached thread, and again to the response of any fetch
 * in flight, which the server may have read before the change.
 */
export function updateThread(queryClient, questionId, update) {
  for (const activeFetch of activeFetches) {
    if (
      activeFetch.queryClient === queryClient &&
      activeFetch.questionId === questionId
    ) {
      activeFetch.updates.push(update);
    }
  }
  const queryKey = getThreadKey(questionId);
  const previous = queryClient.getQueryData(queryKey);
  if (!previous) {
    return;
  }
  const thread = queryClient.setQueryData(queryKey, update(previous));
  if (thread.question !== previous.question) {
    syncListedQuestion(queryClient, thread.question);
  }
}

/** Caches a question that the viewer has just asked or edited. */
export function setThreadQuestion(queryClient, question) {
  const queryKey = getThreadKey(question.id);
  if (!queryClient.getQueryData(queryKey)) {
    queryClient.setQueryData(
      queryKey,
      createThread({ question, replies: [], nextCursor: null, leads: [] }),
    );
  }
  updateThread(queryClient, question.id, thread =>
    updateQuestion(thread, question),
  );
}

/** Resolves when no fetch of the thread that has already started is in flight. */
export async function waitForThreadFetch(queryClient, questionId) {
  await queryClient.refetchQueries(
    { queryKey: getThreadKey(questionId), fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

/**
 * Refetches after any fetch in flight. Cancelling it instead would starve a
 * busy thread. Calls that wait together share one request.
 */
export async function refreshThread(queryClient, questionId) {
  await waitForThreadFetch(queryClient, questionId);
  await queryClient.invalidateQueries(
    { queryKey: getThreadKey(questionId) },
    { cancelRefetch: false },
  );
}

/**
 * Reads a thread as far as its last cached reply and `throughReplyId`. Resolves to
 * null after a 404, because a failed query would keep the removed text cached.
 */
export async function fetchThread(
  { api, queryClient },
  questionId,
  throughReplyId,
) {
  const activeFetch = { queryClient, questionId, updates: [] };
  activeFetches.add(activeFetch);
  try {
    const previous = queryClient.getQueryData(getThreadKey(questionId));
    const response = await requestThread(
      api,
      questionId,
      previous,
      throughReplyId,
    );
    const thread = activeFetch.updates.reduce(
      (result, update) => update(result),
      createThread(response, previous),
    );
    syncListedQuestion(queryClient, thread.question);
    return thread;
  } catch (error) {
    if (error.code !== 'not_found') {
      throw error;
    }
    removeListedQuestion(queryClient, questionId);
    return null;
  } finally {
    activeFetches.delete(activeFetch);
  }
}

export function requestReplyPage(api, questionId, cursor) {
  return api.get(`/questions/${questionId}/replies`, {
    params: { cursor, limit: PAGE_SIZES.max },
  });
}

function syncListedQuestion(queryClient, question) {
  if (question.status === 'deleted') {
    removeListedQuestion(queryClient, question.id);
  } else {
    updateListedQuestion(queryClient, question);
  }
}

async function requestThread(api, questionId, previous, throughReplyId) {
  const through = getLatestId([previous?.replies.at(-1)?.id, throughReplyId]);
  const response = await api.get(`/questions/${questionId}`, {
    params: { through },
  });
  const hasMissedReplies =
    previous && !previous.nextCursor && response.nextCursor;
  if (!hasMissedReplies) {
    return response;
  }
  return appendPage(
    response,
    await requestReplyPage(api, questionId, response.nextCursor),
  );
}

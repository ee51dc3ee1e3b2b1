import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@services/ServicesProvider';
import { ME_QUERY_KEY } from './me';
import { NOTIFICATIONS_QUERY_KEY } from './notifications';
import { REPLY_LISTS_QUERY_KEY } from './replies';
import {
  refreshThread,
  THREADS_QUERY_KEY,
  updateThread,
} from './thread/threadCache';
import { addReply, updateReply } from './thread/threadData';

const FALLBACK_REFRESH_INTERVAL_MS = 30_000;

const EVENT_HANDLERS = {
  'reply.created': handleReplyCreated,
  'lamp.changed': handleLampChanged,
  'thread.changed': handleThreadChanged,
  'notification.created': refreshInbox,
  'notifications.changed': refreshInbox,
  // These two follow every gap: a first visit, a dropped socket, the background.
  subscribed: handleThreadChanged,
  ready: refreshInbox,
  // A refused subscription means that the question was hidden or deleted.
  error: handleThreadChanged,
};

/** Turns socket events into cache updates, and polls while the socket is down. */
export function useRealtimeCacheUpdates() {
  const { realtime } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      realtime.onEvent(event =>
        EVENT_HANDLERS[event.type]?.(queryClient, event),
      ),
    [queryClient, realtime],
  );

  useEffect(() => {
    const timer = setInterval(() => {
      if (!focusManager.isFocused()) {
        return;
      }
      if (realtime.isConnected()) {
        retryFailedThreads(queryClient);
      } else {
        queryClient.invalidateQueries({ queryKey: THREADS_QUERY_KEY });
        refreshInbox(queryClient);
      }
    }, FALLBACK_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient, realtime]);
}

function handleReplyCreated(queryClient, { reply }) {
  updateThread(queryClient, reply.questionId, thread =>
    addReply(thread, reply),
  );
}

function handleLampChanged(
  queryClient,
  { questionId, replyId, lampCount, lampVersion },
) {
  updateThread(queryClient, questionId, thread =>
    updateReply(thread, replyId, { lampCount, lampVersion }),
  );
}

function handleThreadChanged(queryClient, { questionId }) {
  if (questionId) {
    refreshThread(queryClient, questionId);
  }
}

/** A failed refetch is a gap that no later event closes. */
function retryFailedThreads(queryClient) {
  queryClient.invalidateQueries({
    queryKey: THREADS_QUERY_KEY,
    predicate: ({ state }) => state.fetchFailureReason?.isRefusal === false,
  });
}

/** Refetches notifications and what they report on: lamp counts and titles. */
function refreshInbox(queryClient) {
  for (const queryKey of [
    NOTIFICATIONS_QUERY_KEY,
    ME_QUERY_KEY,
    REPLY_LISTS_QUERY_KEY,
  ]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

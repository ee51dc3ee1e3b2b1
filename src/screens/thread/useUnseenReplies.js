import { useCallback, useState } from 'react';
import { compareIds, findReply, getLatestId } from '@queries/thread/threadData';

/** Tracks the replies that arrived during this visit below the furthest one shown. */
export function useUnseenReplies(thread) {
  const { newReplyIds } = thread;
  const [lastSeenId, setLastSeenId] = useState(() =>
    getLatestId(['0', ...newReplyIds]),
  );
  const markRepliesSeen = useCallback(
    replyIds =>
      setLastSeenId(previousId => getLatestId([previousId, ...replyIds])),
    [],
  );
  const unseenReplyIds = newReplyIds
    .filter(replyId => compareIds(replyId, lastSeenId) > 0)
    .filter(replyId => findReply(thread, replyId)?.status !== 'deleted')
    .sort(compareIds);

  return { unseenReplyIds, markRepliesSeen };
}

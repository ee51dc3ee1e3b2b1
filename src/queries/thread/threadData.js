import { COUNT_LIMITS } from '@lamplike/rules';

/*
 * Pure, idempotent updates of a cached thread. A thread is the server's
 * `{ question, replies, nextCursor, leads }` plus:
 * - `newReplyIds`: replies posted after the first load, loaded or not;
 * - `removedReplyIds`: replies that a late event must not add again.
 */

/** Orders numeric id strings, which can exceed Number.MAX_SAFE_INTEGER. */
export function compareIds(firstId, secondId) {
  return Number(BigInt(firstId) - BigInt(secondId));
}

export function getLatestId(ids) {
  return ids.filter(Boolean).sort(compareIds).at(-1);
}

export function findReply(thread, replyId) {
  return thread?.replies.find(reply => reply.id === replyId);
}

/** Whether `replyId` is known to be deleted or hidden, as opposed to not loaded yet. */
export function isReplyGone(thread, replyId) {
  const reply = findReply(thread, replyId);
  if (reply) {
    return reply.status !== 'visible';
  }
  return (
    !thread?.nextCursor || compareIds(replyId, thread.replies.at(-1).id) < 0
  );
}

/** Builds a thread from a `response` that covers every reply of `previous`. */
export function createThread(response, previous) {
  if (!previous) {
    return { ...response, newReplyIds: [], removedReplyIds: [] };
  }
  const ids = response.replies.map(reply => reply.id);
  const previousIds = previous.replies.map(reply => reply.id);
  const postedIds = previous.nextCursor
    ? []
    : excludeIds(ids, [...previousIds, ...previous.newReplyIds]);
  const removedReplyIds = excludeIds(
    [...previous.removedReplyIds, ...previousIds],
    ids,
  );
  return {
    ...response,
    newReplyIds: excludeIds(
      [...previous.newReplyIds, ...postedIds],
      removedReplyIds,
    ),
    removedReplyIds,
  };
}

export function appendPage(thread, { items, nextCursor }) {
  const lastId = thread.replies.at(-1)?.id ?? '0';
  if (items.length > 0 && compareIds(items.at(-1).id, lastId) < 0) {
    return thread;
  }
  const laterReplies = items.filter(reply => compareIds(reply.id, lastId) > 0);
  const replies = [...thread.replies, ...laterReplies];
  // Until the last page, only the server knows the leads of later replies.
  const leads = nextCursor ? thread.leads : getLeads(replies);
  return { ...thread, replies, nextCursor, leads };
}

export function addReply(thread, reply) {
  const isKnown =
    findReply(thread, reply.id) ||
    thread.newReplyIds.includes(reply.id) ||
    thread.removedReplyIds.includes(reply.id);
  if (isKnown) {
    return thread;
  }
  const newReplyIds = [...thread.newReplyIds, reply.id];
  if (thread.nextCursor) {
    // The reply arrives with its page, so that the list has no gap.
    return { ...thread, newReplyIds };
  }
  const replies = [...thread.replies, reply].sort((first, second) =>
    compareIds(first.id, second.id),
  );
  return {
    ...thread,
    question: countReply(thread.question, reply),
    replies,
    leads: getLeads(replies),
    newReplyIds,
  };
}

export function updateReply(thread, replyId, changes) {
  const replies = thread.replies.map(reply =>
    reply.id === replyId ? mergeReply(reply, changes) : reply,
  );
  return { ...thread, replies };
}

export function updateQuestion(thread, changes) {
  return { ...thread, question: { ...thread.question, ...changes } };
}

function mergeReply(reply, changes) {
  const { lampCount, lampVersion } =
    changes.lampVersion > reply.lampVersion ? changes : reply;
  return { ...reply, ...changes, lampCount, lampVersion };
}

function countReply(question, { isAi }) {
  const replyCount = question.replyCount + 1;
  if (isAi) {
    return { ...question, replyCount, aiStatus: 'posted' };
  }
  return {
    ...question,
    replyCount,
    humanReplyCount: question.humanReplyCount + 1,
    hasReceivedHumanReply: true,
  };
}

function getLeads(replies) {
  return replies
    .filter(reply => reply.analogyLead && reply.status === 'visible')
    .slice(0, COUNT_LIMITS.threadLeads)
    .map(({ id, analogyLead, isAi }) => ({
      replyId: id,
      lead: analogyLead,
      isAi,
    }));
}

function excludeIds(ids, excludedIds) {
  const excludedIdSet = new Set(excludedIds);
  return ids.filter(id => !excludedIdSet.has(id));
}

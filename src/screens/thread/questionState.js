import { MINUTE_MS } from '@lamplike/rules';

/** `question` is undefined if it is gone. */
export function isOpenForReplies(question) {
  return ['open', 'answered'].includes(question?.status);
}

export function canPostReply(question, viewer) {
  return isOpenForReplies(question) && !viewer.isSuspended;
}

/** Returns minutes until the AI guide starts, 0 once it is due, or null if it will not reply. */
export function getAiWaitMinutes(question, now) {
  const { aiStatus, aiDueAt, replyCount } = question;
  if (replyCount > 0 || !isOpenForReplies(question)) {
    return null;
  }
  if (aiStatus === 'pending') {
    return 0;
  }
  if (aiStatus !== 'scheduled') {
    return null;
  }
  const remainingMs = Date.parse(aiDueAt) - now;
  return remainingMs > 0 ? Math.max(1, Math.round(remainingMs / MINUTE_MS)) : 0;
}

import { MINUTE_MS } from '@lamplike/rules';

export function isOpenForReplies({ status }) {
  return status === 'open' || status === 'answered';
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

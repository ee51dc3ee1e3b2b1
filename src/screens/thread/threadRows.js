const MIN_STRIP_LEAD_COUNT = 2;

/** Index of the row between the question and its replies. */
export const DIVIDER_ROW_INDEX = 1;

/**
 * The question is a row, not a list header, because FlashList keeps the scroll
 * position when a row changes height but not when its header does.
 */
export function buildThreadRows(thread, blockedMemberIds) {
  return [
    { id: 'question', type: 'question' },
    { id: 'divider', ...buildDivider(thread, blockedMemberIds) },
    ...buildReplyRows(thread),
  ];
}

function buildDivider(thread, blockedMemberIds) {
  if (thread.question.replyCount === 0) {
    return { type: 'waiting' };
  }
  const leads = excludeBlockedLeads(thread, blockedMemberIds);
  return leads.length < MIN_STRIP_LEAD_COUNT
    ? { type: 'heading' }
    : { type: 'leads', leads };
}

/** A lead names no author, so one whose reply is not loaded counts as blocked. */
function excludeBlockedLeads({ leads, replies }, blockedMemberIds) {
  if (blockedMemberIds.length === 0) {
    return leads;
  }
  const allowedReplyIds = replies
    .filter(reply => !blockedMemberIds.includes(reply.author?.id))
    .map(reply => reply.id);
  return leads.filter(lead => allowedReplyIds.includes(lead.replyId));
}

function buildReplyRows({ question, replies }) {
  const idsAnsweredByAsker = new Set(
    replies
      .filter(
        reply => reply.replyTo && reply.author?.id === question.author?.id,
      )
      .map(reply => reply.replyTo.id),
  );
  return replies.map(reply => ({
    id: reply.id,
    type: 'reply',
    reply,
    hasAskerResponse: idsAnsweredByAsker.has(reply.id),
    isOutdated:
      reply.isAi &&
      question.editedAt !== null &&
      question.editedAt > reply.createdAt,
  }));
}

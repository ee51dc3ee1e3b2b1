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

function buildDivider({ question, replies, leads }, blockedMemberIds) {
  if (question.replyCount === 0) {
    return { type: 'waiting' };
  }
  const blockedReplyIds = replies
    .filter(reply => blockedMemberIds.includes(reply.author?.id))
    .map(reply => reply.id);
  const shownLeads = leads.filter(
    lead => !blockedReplyIds.includes(lead.replyId),
  );
  return shownLeads.length < MIN_STRIP_LEAD_COUNT
    ? { type: 'heading' }
    : { type: 'leads', leads: shownLeads };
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

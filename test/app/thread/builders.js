const CREATED_AT = '2027-01-04T09:00:00.000Z';

export const QUESTION_ID = '7';

export const ASKER = buildMember('1', 'Noor');
export const GUIDE = buildMember('2', 'Tomas');

function buildMember(id, nickname) {
  return {
    id,
    nickname,
    title: { id: 'guide-seed', name: 'Guide Seed' },
    isGuide: false,
  };
}

export function buildQuestion(overrides) {
  return {
    id: QUESTION_ID,
    author: ASKER,
    title: 'How is voltage different from current?',
    body: 'Both feel like an amount of electricity.',
    subject: 'physics',
    photoUrls: [],
    familiarWith: [],
    status: 'open',
    aiStatus: 'skipped',
    aiDueAt: CREATED_AT,
    replyCount: 0,
    humanReplyCount: 0,
    hasReceivedHumanReply: false,
    following: false,
    createdAt: CREATED_AT,
    editedAt: null,
    ...overrides,
  };
}

export function buildReply(id, overrides) {
  return {
    id,
    questionId: QUESTION_ID,
    author: GUIDE,
    isAi: false,
    analogyLead: null,
    body: `Explanation ${id}`,
    pairs: [],
    analogyLimit: null,
    invitation: null,
    photoUrls: [],
    replyTo: null,
    lampCount: 0,
    lampVersion: 0,
    lit: false,
    unlightUntil: null,
    status: 'visible',
    createdAt: CREATED_AT,
    editedAt: null,
    ...overrides,
  };
}

export function buildThreadResponse(replies, overrides) {
  const replyCount = replies.length;
  return {
    question: buildQuestion({ replyCount, humanReplyCount: replyCount }),
    replies,
    nextCursor: null,
    leads: [],
    ...overrides,
  };
}

export function buildLampEvent(replyId, { lampCount, lampVersion }) {
  return {
    type: 'lamp.changed',
    questionId: QUESTION_ID,
    replyId,
    lampCount,
    lampVersion,
  };
}

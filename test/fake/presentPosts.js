import {
  createExcerpt,
  DELETED_TEXT,
  getUnlightDeadline,
} from '@lamplike/rules';
import { presentMember } from './presentMembers.js';
import { filterVisible } from './records.js';

const DELETED_POST = {
  status: 'deleted',
  body: DELETED_TEXT,
  photoUrls: [],
  editedAt: null,
};
const DELETED_QUESTION = {
  ...DELETED_POST,
  title: DELETED_TEXT,
  familiarWith: [],
};
const DELETED_REPLY = {
  ...DELETED_POST,
  analogyLead: null,
  pairs: [],
  analogyLimit: null,
  replyTo: null,
};

export function isAnswered(question) {
  return filterVisible(question.replies).some(
    reply => reply.litAtByGiver.size > 0,
  );
}

export function presentQuestion(question) {
  const replies = filterVisible(question.replies);
  return {
    ...presentPost(question),
    status: isAnswered(question) ? 'answered' : 'open',
    aiStatus: question.aiStatus,
    aiDueAt: question.aiDueAt,
    replyCount: replies.length,
    humanReplyCount: replies.filter(reply => !reply.isAi).length,
    hasReceivedHumanReply: question.replies.some(reply => !reply.isAi),
    following: false,
    ...(question.isDeleted && DELETED_QUESTION),
  };
}

export function presentReply(reply, viewer) {
  return {
    ...presentPost(reply),
    ...presentLamp(reply, viewer),
    questionId: reply.question.id,
    isAi: reply.isAi,
    invitation: reply.content.invitation ?? null,
    replyTo: reply.parent ? presentQuote(reply.parent) : null,
    status: 'visible',
    ...(reply.isDeleted && DELETED_REPLY),
  };
}

export function presentLamp({ litAtByGiver, lampVersion }, viewer) {
  const litAt = litAtByGiver.get(viewer);
  return {
    lampCount: litAtByGiver.size,
    lampVersion,
    lit: litAt !== undefined,
    unlightUntil: litAt ? getUnlightDeadline(litAt) : null,
  };
}

export function presentExcerpt(reply) {
  return reply.isDeleted ? null : createExcerpt(reply.content.body);
}

/** Returns the whole thread as one page. */
export function presentThread(question, viewer) {
  const visibleReplies = filterVisible(question.replies);
  const parents = visibleReplies.map(reply => reply.parent);
  return {
    question: presentQuestion(question),
    replies: question.replies
      .filter(reply => !reply.isDeleted || parents.includes(reply))
      .map(reply => presentReply(reply, viewer)),
    nextCursor: null,
    leads: visibleReplies
      .filter(reply => reply.content.analogyLead)
      .map(({ id, content, isAi }) => ({
        replyId: id,
        lead: content.analogyLead,
        isAi,
      })),
  };
}

function presentPost(post) {
  const { id, content, createdAt, editedAt = null } = post;
  return { id, author: presentAuthor(post), ...content, createdAt, editedAt };
}

function presentAuthor({ author, isDeleted }) {
  return author && !isDeleted ? presentMember(author) : null;
}

function presentQuote(reply) {
  return {
    id: reply.id,
    author: presentAuthor(reply),
    isAi: reply.isAi,
    status: reply.isDeleted ? 'deleted' : 'visible',
    excerpt: presentExcerpt(reply),
  };
}

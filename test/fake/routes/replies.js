import { replySchema } from '@lamplike/rules';
import { ApiError, createFieldError } from '../../../server/src/errors.js';
import { presentReply } from '../presentPosts.js';
import { publishThreadChange, publishToThread } from '../realtime.js';
import {
  addRecord,
  assertIsAuthor,
  filterVisible,
  getQuestion,
  getReply,
  getThreadQuestion,
} from '../records.js';
import { notifyMember } from './notifications.js';

export const replyRoutes = [
  {
    method: 'post',
    path: '/questions/:id/replies',
    body: replySchema,
    status: 201,
    handle: postReply,
  },
  {
    method: 'put',
    path: '/replies/:id',
    body: replySchema.omit({ replyToId: true }),
    handle: editReply,
  },
  { method: 'delete', path: '/replies/:id', status: 204, handle: deleteReply },
];

/** Posts a model's card, as the server's AI guide does once a question is due. */
export function postAiReply(context, questionId, card) {
  const question = getQuestion(context, questionId);
  const content = {
    analogyLead: card.lead,
    body: card.explanation,
    pairs: card.pairs,
    analogyLimit: card.limit,
    invitation: card.invitation,
    photoUrls: [],
  };
  addReply(context, { question, author: null, content });
  question.aiStatus = 'posted';
  publishThreadChange(context, question);
}

function postReply(context, { viewer, params, body }) {
  const question = getThreadQuestion(context, params.id);
  if (question.isDeleted) {
    throw new ApiError('question_closed');
  }
  const { replyToId, ...content } = body;
  const parent = filterVisible(question.replies).find(
    ({ id }) => id === replyToId,
  );
  if (replyToId && !parent) {
    throw createFieldError({ replyToId: 'unavailable' });
  }
  const reply = addReply(context, {
    question,
    author: viewer,
    parent,
    content,
  });
  viewer.replies.push(reply);
  return presentReply(reply, viewer);
}

function addReply(context, fields) {
  const { question, author, parent } = fields;
  const reply = addRecord(context, context.replies, {
    ...fields,
    isAi: author === null,
    litAtByGiver: new Map(),
    lampVersion: 0,
  });
  question.replies.push(reply);
  publishToThread(context, question, {
    type: 'reply.created',
    reply: presentReply(reply),
  });
  for (const recipient of [question.author, parent?.author].filter(Boolean)) {
    notifyMember(context, { type: 'reply', recipient, actor: author, reply });
  }
  return reply;
}

function editReply(context, { viewer, params, body }) {
  const reply = getReply(context, params.id);
  assertIsAuthor(viewer, reply);
  Object.assign(reply, { content: body, editedAt: context.clock.now() });
  publishThreadChange(context, reply.question);
  return presentReply(reply, viewer);
}

function deleteReply(context, { viewer, params }) {
  const reply = getReply(context, params.id);
  assertIsAuthor(viewer, reply);
  reply.isDeleted = true;
  publishThreadChange(context, reply.question);
}

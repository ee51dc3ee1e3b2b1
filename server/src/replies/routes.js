import { replySchema } from '@lamplike/rules';
import { pageQuerySchema } from '../database/pagination.js';
import { ACCESS } from '../http/access.js';
import { idParamsSchema } from '../http/input.js';
import { createPageResponse } from '../http/responses.js';
import {
  idempotencyHeadersSchema,
  isRepeatedPost,
} from '../posts/idempotency.js';
import { listThreadReplies } from '../questions/read.js';
import { deleteReply } from './delete.js';
import { editReply } from './edit.js';
import { listAnswersByAuthor, listLitReplies } from './memberLists.js';
import { postReply } from './post.js';
import { listedReplyResponse, replyResponse } from './responses.js';

export const replyRoutes = [
  {
    method: 'get',
    path: '/questions/:id/replies',
    summary: "List a question's replies, oldest first",
    access: ACCESS.member,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageResponse(replyResponse),
    handle: ({ database }, { viewer, params, query }) =>
      listThreadReplies(database, viewer, params.id, query),
  },
  {
    method: 'post',
    path: '/questions/:id/replies',
    summary: 'Reply to a question or to one of its replies',
    access: ACCESS.writer,
    rateLimit: 'replies',
    isRateLimitExempt: isRepeatedPost,
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: replySchema,
    status: 201,
    response: replyResponse,
    handle: (services, { viewer, params, headers, body }) =>
      postReply(services, viewer, params.id, body, headers['idempotency-key']),
  },
  {
    method: 'put',
    path: '/replies/:id',
    summary: 'Edit my reply',
    access: ACCESS.writer,
    params: idParamsSchema,
    body: replySchema.omit({ replyToId: true }),
    response: replyResponse,
    handle: (services, { viewer, params, body }) =>
      editReply(services, viewer, params.id, body),
  },
  {
    method: 'delete',
    path: '/replies/:id',
    summary: 'Delete my reply',
    access: ACCESS.member,
    params: idParamsSchema,
    status: 204,
    handle: (services, { viewer, params }) =>
      deleteReply(services, viewer, params.id),
  },
  {
    method: 'get',
    path: '/users/:id/answers',
    summary: "List a member's answers",
    access: ACCESS.member,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageResponse(listedReplyResponse),
    handle: ({ database }, { viewer, params, query }) =>
      listAnswersByAuthor(database, viewer, params.id, query),
  },
  {
    method: 'get',
    path: '/me/lit',
    summary: 'List the replies on which I lit a lamp',
    access: ACCESS.member,
    query: pageQuerySchema,
    response: createPageResponse(listedReplyResponse),
    handle: ({ database }, { viewer, query }) =>
      listLitReplies(database, viewer, query),
  },
];

import {
  FEED_FILTERS,
  idSchema,
  questionSchema,
  searchQuerySchema,
  subjectSchema,
} from '@lamplike/rules';
import * as z from 'zod';
import { pageQuerySchema } from '../database/pagination.js';
import { ACCESS } from '../http/access.js';
import { idParamsSchema } from '../http/input.js';
import { createPageResponse } from '../http/responses.js';
import {
  idempotencyHeadersSchema,
  isRepeatedPost,
} from '../posts/idempotency.js';
import { askQuestion } from './ask.js';
import { deleteQuestion } from './delete.js';
import { editQuestion } from './edit.js';
import { listFeed } from './feed.js';
import { followQuestion, unfollowQuestion } from './follow.js';
import { listQuestionsByAuthor } from './listByAuthor.js';
import { getThread } from './read.js';
import { questionResponse, threadResponse } from './responses.js';

export const questionRoutes = [
  {
    method: 'get',
    path: '/questions',
    summary: 'List or search questions, newest first',
    access: ACCESS.member,
    query: pageQuerySchema.extend({
      filter: z.enum(FEED_FILTERS).default('all'),
      subject: subjectSchema.optional(),
      q: searchQuerySchema.optional(),
    }),
    response: createPageResponse(questionResponse),
    handle: ({ database }, { viewer, query }) =>
      listFeed(database, viewer, query),
  },
  {
    method: 'post',
    path: '/questions',
    summary: 'Ask a question',
    access: ACCESS.writer,
    rateLimit: 'questions',
    isRateLimitExempt: isRepeatedPost,
    headers: idempotencyHeadersSchema,
    body: questionSchema,
    status: 201,
    response: questionResponse,
    handle: (services, { viewer, headers, body }) =>
      askQuestion(services, viewer, body, headers['idempotency-key']),
  },
  {
    method: 'get',
    path: '/questions/:id',
    summary: 'Get a question with its first replies and leads',
    access: ACCESS.member,
    params: idParamsSchema,
    query: z.object({ through: idSchema.optional() }),
    response: threadResponse,
    handle: ({ database }, { viewer, params, query }) =>
      getThread(database, viewer, params.id, query.through),
  },
  {
    method: 'put',
    path: '/questions/:id',
    summary: 'Edit my question',
    access: ACCESS.writer,
    params: idParamsSchema,
    body: questionSchema,
    response: questionResponse,
    handle: (services, { viewer, params, body }) =>
      editQuestion(services, viewer, params.id, body),
  },
  {
    method: 'delete',
    path: '/questions/:id',
    summary: 'Delete my question',
    access: ACCESS.member,
    params: idParamsSchema,
    status: 204,
    handle: (services, { viewer, params }) =>
      deleteQuestion(services, viewer, params.id),
  },
  {
    method: 'put',
    path: '/questions/:id/follow',
    summary: 'Follow a question',
    access: ACCESS.member,
    params: idParamsSchema,
    status: 204,
    handle: (services, { viewer, params }) =>
      followQuestion(services, viewer, params.id),
  },
  {
    method: 'delete',
    path: '/questions/:id/follow',
    summary: 'Stop following a question',
    access: ACCESS.member,
    params: idParamsSchema,
    status: 204,
    handle: (services, { viewer, params }) =>
      unfollowQuestion(services, viewer, params.id),
  },
  {
    method: 'get',
    path: '/users/:id/questions',
    summary: "List a member's questions",
    access: ACCESS.member,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageResponse(questionResponse),
    handle: ({ database }, { viewer, params, query }) =>
      listQuestionsByAuthor(database, viewer, params.id, query),
  },
];

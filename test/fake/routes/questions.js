import {
  canEditQuestion,
  FEED_FILTERS,
  MINUTE_MS,
  questionSchema,
  subjectSchema,
} from '@lamplike/rules';
import * as z from 'zod';
import { ApiError } from '../../../server/src/errors.js';
import { pageQuerySchema, presentPage } from '../pagination.js';
import { isAnswered, presentQuestion, presentThread } from '../presentPosts.js';
import { publishThreadChange } from '../realtime.js';
import {
  addRecord,
  assertIsAuthor,
  filterVisible,
  getQuestion,
  getThreadQuestion,
} from '../records.js';

const AI_DELAY_MS = 10 * MINUTE_MS;

const feedQuerySchema = pageQuerySchema.extend({
  filter: z.enum(FEED_FILTERS).default('all'),
  subject: subjectSchema.optional(),
});

const PREDICATE_BY_FILTER = {
  all: () => true,
  unanswered: question => !isAnswered(question),
  subjects: (question, viewer) =>
    viewer.profile.interests.includes(question.content.subject),
};

export const questionRoutes = [
  {
    method: 'get',
    path: '/questions',
    query: feedQuerySchema,
    handle: listFeed,
  },
  {
    method: 'post',
    path: '/questions',
    body: questionSchema,
    status: 201,
    handle: askQuestion,
  },
  // Ask calls this while the title is typed. Without search, nothing is similar.
  { method: 'get', path: '/questions/similar', handle: () => ({ items: [] }) },
  { method: 'get', path: '/questions/:id', handle: getThread },
  {
    method: 'put',
    path: '/questions/:id',
    body: questionSchema,
    handle: editQuestion,
  },
  {
    method: 'delete',
    path: '/questions/:id',
    status: 204,
    handle: deleteQuestion,
  },
];

function listFeed(context, { viewer, query }) {
  const questions = filterVisible(context.questions)
    .filter(question => PREDICATE_BY_FILTER[query.filter](question, viewer))
    .filter(
      ({ content }) => !query.subject || content.subject === query.subject,
    );
  return presentPage(questions, query, presentQuestion);
}

function askQuestion(context, { viewer, body }) {
  const question = addRecord(context, context.questions, {
    author: viewer,
    content: body,
    aiStatus: 'scheduled',
    replies: [],
  });
  question.aiDueAt = new Date(question.createdAt.getTime() + AI_DELAY_MS);
  viewer.questions.push(question);
  return presentQuestion(question);
}

function getThread(context, { viewer, params }) {
  return presentThread(getThreadQuestion(context, params.id), viewer);
}

function editQuestion(context, { viewer, params, body }) {
  const question = getQuestion(context, params.id);
  assertIsAuthor(viewer, question);
  const now = context.clock.now();
  if (!canEditQuestion(presentQuestion(question), now)) {
    throw new ApiError('edit_window_closed');
  }
  Object.assign(question, { content: body, editedAt: now });
  publishThreadChange(context, question);
  return presentQuestion(question);
}

function deleteQuestion(context, { viewer, params }) {
  const question = getQuestion(context, params.id);
  assertIsAuthor(viewer, question);
  question.isDeleted = true;
  publishThreadChange(context, question);
}

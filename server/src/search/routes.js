import { searchQuerySchema } from '@lamplike/rules';
import * as z from 'zod';
import { ACCESS } from '../http/access.js';
import { questionResponse } from '../questions/responses.js';
import { listSimilarQuestions } from './similar.js';

export const searchRoutes = [
  {
    method: 'get',
    path: '/questions/similar',
    summary: 'List up to 5 questions with a similar title, closest first',
    access: ACCESS.member,
    query: z.object({ title: searchQuerySchema.default('') }),
    response: z.object({ items: z.array(questionResponse) }),
    handle: ({ database }, { query }) =>
      listSimilarQuestions(database, query.title),
  },
];

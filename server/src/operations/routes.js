import sql from 'sql-template-tag';
import * as z from 'zod';
import { ACCESS } from '../http/access.js';

export const operationRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: ACCESS.public,
    response: z.object({ status: z.literal('ok') }),
    handle: ({ database }) => database.queryRow(sql`SELECT 'ok' AS status`),
  },
];

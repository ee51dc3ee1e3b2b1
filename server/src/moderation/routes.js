import { idSchema, reportSchema } from '@lamplike/rules';
import * as z from 'zod';
import { pageQuerySchema } from '../database/pagination.js';
import { ACCESS } from '../http/access.js';
import { createPageResponse } from '../http/responses.js';
import { hideTarget, restoreTarget } from './actions.js';
import { listQueue } from './queue.js';
import { reportTarget } from './report.js';
import { queueItemResponse, targetResponse } from './responses.js';

const queueQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'hidden']).default('open'),
});

const targetParamsSchema = z.object({
  targetType: reportSchema.shape.targetType,
  targetId: idSchema,
});

function defineActionRoute(actionName, summary, applyAction) {
  return {
    method: 'post',
    path: `/moderation/:targetType/:targetId/${actionName}`,
    summary,
    access: ACCESS.moderator,
    params: targetParamsSchema,
    status: 204,
    handle: (services, { viewer, params }) =>
      applyAction(services, viewer, params),
  };
}

export const moderationRoutes = [
  {
    method: 'post',
    path: '/reports',
    summary: 'Report a question, reply or member',
    access: ACCESS.writer,
    rateLimit: 'reports',
    body: reportSchema,
    status: 201,
    response: targetResponse,
    handle: (services, { viewer, body }) =>
      reportTarget(services, viewer, body),
  },
  {
    method: 'get',
    path: '/moderation/queue',
    summary: 'List open or hidden items, newest first',
    access: ACCESS.moderator,
    query: queueQuerySchema,
    response: createPageResponse(queueItemResponse),
    handle: ({ database }, { viewer, query }) =>
      listQueue(database, viewer, query),
  },
  defineActionRoute('hide', 'Hide a post or suspend a member', hideTarget),
  defineActionRoute(
    'dismiss',
    "Dismiss an item's reports and show it",
    restoreTarget,
  ),
  defineActionRoute(
    'restore',
    'Show a hidden post or lift a suspension',
    restoreTarget,
  ),
];

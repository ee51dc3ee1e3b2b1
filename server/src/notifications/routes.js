import { idSchema } from '@lamplike/rules';
import * as z from 'zod';
import { pageQuerySchema } from '../database/pagination.js';
import { ACCESS } from '../http/access.js';
import { createPageResponse, timestampResponse } from '../http/responses.js';
import { memberResponse } from '../members/responses.js';
import { markNotificationsRead } from './markRead.js';
import { listNotifications } from './read.js';

const notificationResponse = z
  .object({
    id: z.string(),
    type: z.enum(['reply', 'lamp', 'title']),
    targetId: z.string().describe("The reply's or the title's id."),
    questionId: z.string().nullable(),
    actor: memberResponse
      .nullable()
      .describe('Null for an AI reply or a title.'),
    excerpt: z
      .string()
      .nullable()
      .describe('Null unless the reply is visible.'),
    read: z.boolean(),
    createdAt: timestampResponse,
  })
  .meta({ id: 'Notification' });

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: 'List my notifications, newest first',
    access: ACCESS.member,
    query: pageQuerySchema,
    response: createPageResponse(notificationResponse).extend({
      unread: z.int().describe('Counts up to 1,000.'),
    }),
    handle: ({ database }, { viewer, query }) =>
      listNotifications(database, viewer.id, query),
  },
  {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark notifications as read',
    access: ACCESS.member,
    body: z.object({ ids: z.array(idSchema).optional() }),
    status: 204,
    handle: (services, { viewer, body }) =>
      markNotificationsRead(services, viewer.id, body.ids),
  },
];

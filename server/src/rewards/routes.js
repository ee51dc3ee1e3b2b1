import { LUMEN_REWARDS, TITLES } from '@lamplike/rules';
import * as z from 'zod';
import { pageQuerySchema } from '../database/pagination.js';
import { ACCESS } from '../http/access.js';
import { createPageResponse, timestampResponse } from '../http/responses.js';
import { meResponse, titleResponse } from '../members/responses.js';
import { listLumenEntries } from './ledger.js';
import { buyTitle, equipTitle, listTitles } from './titleShop.js';

const titleParamsSchema = z.object({
  id: z.enum(TITLES.map(title => title.id)),
});

const lumenEntryResponse = z
  .object({
    id: z.string(),
    amount: z.int(),
    reason: z.enum([...Object.keys(LUMEN_REWARDS), 'title_purchase']),
    titleId: z.string().nullable().describe('Null except for a purchase.'),
    createdAt: timestampResponse,
  })
  .meta({ id: 'LumenEntry' });

export const rewardRoutes = [
  {
    method: 'get',
    path: '/me/lumens',
    summary: 'List my lumen entries, newest first',
    access: ACCESS.member,
    query: pageQuerySchema,
    response: createPageResponse(lumenEntryResponse),
    handle: ({ database }, { viewer, query }) =>
      listLumenEntries(database, viewer.id, query),
  },
  {
    method: 'get',
    path: '/titles',
    summary: 'List every title and whether I own it',
    access: ACCESS.member,
    response: z.object({ items: z.array(titleResponse) }),
    handle: ({ database }, { viewer }) => listTitles(database, viewer.id),
  },
  {
    method: 'post',
    path: '/titles/:id/buy',
    summary: 'Buy a special title with lumens',
    access: ACCESS.writer,
    params: titleParamsSchema,
    response: meResponse,
    handle: (services, { viewer, params }) =>
      buyTitle(services, viewer.id, params.id),
  },
  {
    method: 'post',
    path: '/titles/:id/equip',
    summary: 'Display a title that I own',
    access: ACCESS.writer,
    params: titleParamsSchema,
    response: meResponse,
    handle: (services, { viewer, params }) =>
      equipTitle(services, viewer.id, params.id),
  },
];

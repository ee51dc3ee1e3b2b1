import * as z from 'zod';
import { ACCESS } from '../http/access.js';
import { idParamsSchema } from '../http/input.js';
import { replyResponse } from '../replies/responses.js';
import { lightLamp, unlightLamp } from './toggle.js';

const lampStateResponse = replyResponse
  .pick({ lampCount: true, lampVersion: true, lit: true, unlightUntil: true })
  .extend({ replyId: z.string() });

const LAMP_ROUTE = {
  path: '/replies/:id/lamp',
  access: ACCESS.writer,
  rateLimit: 'lamps',
  params: idParamsSchema,
  response: lampStateResponse,
};

export const lampRoutes = [
  {
    ...LAMP_ROUTE,
    method: 'post',
    summary: 'Light a lamp',
    handle: (services, { viewer, params }) =>
      lightLamp(services, viewer, params.id),
  },
  {
    ...LAMP_ROUTE,
    method: 'delete',
    summary: 'Unlight my lamp',
    handle: (services, { viewer, params }) =>
      unlightLamp(services, viewer, params.id),
  },
];

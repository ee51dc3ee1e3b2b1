import * as z from 'zod';
import { ACCESS } from '../http/access.js';
import { timestampResponse } from '../http/responses.js';
import { memberResponse } from '../members/responses.js';
import { getWeeklyHighlights } from './highlights.js';

export const weeklyRoutes = [
  {
    method: 'get',
    path: '/weekly',
    summary: "Get this week's highlights, in alphabetical order",
    access: ACCESS.member,
    response: z.object({
      startsAt: timestampResponse,
      endsAt: timestampResponse,
      litTheMost: z.array(memberResponse),
      reliableGuides: z.array(memberResponse),
    }),
    handle: (services, { viewer }) => getWeeklyHighlights(services, viewer),
  },
];

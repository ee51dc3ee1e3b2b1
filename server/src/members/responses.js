import { LANGUAGES, SUBJECTS } from '@lamplike/rules';
import * as z from 'zod';
import { timestampResponse } from '../http/responses.js';

export const titleResponse = z
  .object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(['growth', 'special']),
    threshold: z.object({ answers: z.int(), lamps: z.int() }).nullable(),
    priceLumens: z.int().nullable(),
    owned: z.boolean(),
  })
  .meta({ id: 'Title' });

export const memberResponse = z
  .object({
    id: z.string().nullable(),
    nickname: z.string(),
    title: z.object({ id: z.string(), name: z.string() }).nullable(),
    isGuide: z.boolean(),
  })
  .meta({ id: 'Member' });

export const profileResponse = memberResponse
  .extend({
    lampsReceived: z.int(),
    peopleHelped: z.int(),
    questionCount: z.int(),
    answerCount: z.int(),
    titles: z.array(titleResponse),
    createdAt: timestampResponse,
  })
  .meta({ id: 'Profile' });

export const meResponse = profileResponse
  .extend({
    email: z.string(),
    hasPassword: z.boolean(),
    interests: z.array(z.enum(SUBJECTS)),
    lumens: z.int(),
    isModerator: z.boolean(),
    isSuspended: z.boolean(),
    displayedTitleId: z.string().nullable(),
    growthTitleId: z.string(),
    hasProfileBonus: z.boolean(),
    blockedMemberIds: z.array(z.string()),
    timezone: z.string(),
    language: z.enum(LANGUAGES),
    notify: z.object({
      reply: z.boolean(),
      lamp: z.boolean(),
      title: z.boolean(),
    }),
  })
  .meta({ id: 'Me' });

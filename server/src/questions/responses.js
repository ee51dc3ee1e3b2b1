import { SUBJECTS } from '@lamplike/rules';
import * as z from 'zod';
import { timestampResponse } from '../http/responses.js';
import { memberResponse } from '../members/responses.js';
import { replyResponse } from '../replies/responses.js';

export const questionResponse = z
  .object({
    id: z.string(),
    author: memberResponse.nullable(),
    title: z.string(),
    body: z.string().describe('Cut to 160 characters in lists.'),
    subject: z.enum(SUBJECTS),
    photoUrls: z.array(z.string()),
    familiarWith: z.array(z.string()),
    status: z.enum(['open', 'answered', 'hidden', 'deleted']),
    aiStatus: z.enum(['scheduled', 'pending', 'posted', 'skipped', 'failed']),
    aiDueAt: timestampResponse,
    replyCount: z.int(),
    humanReplyCount: z.int(),
    hasReceivedHumanReply: z
      .boolean()
      .describe('Stays true after that reply is hidden or deleted.'),
    following: z.boolean().optional().describe('Absent in lists.'),
    createdAt: timestampResponse,
    editedAt: timestampResponse.nullable(),
  })
  .meta({ id: 'Question' });

export const threadResponse = z.object({
  question: questionResponse,
  replies: z.array(replyResponse),
  nextCursor: z.string().nullable(),
  leads: z.array(
    z.object({ replyId: z.string(), lead: z.string(), isAi: z.boolean() }),
  ),
});

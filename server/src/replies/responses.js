import * as z from 'zod';
import { timestampResponse } from '../http/responses.js';
import { memberResponse } from '../members/responses.js';

const statusResponse = z.enum(['visible', 'hidden', 'deleted']);

const quoteResponse = z.object({
  id: z.string(),
  author: memberResponse.nullable(),
  isAi: z.boolean(),
  status: statusResponse,
  excerpt: z.string().nullable(),
});

export const replyResponse = z
  .object({
    id: z.string(),
    questionId: z.string(),
    author: memberResponse.nullable(),
    isAi: z.boolean(),
    analogyLead: z.string().nullable(),
    body: z.string(),
    pairs: z.array(z.object({ idea: z.string(), familiar: z.string() })),
    analogyLimit: z.string().nullable(),
    invitation: z.string().nullable(),
    photoUrls: z.array(z.string()),
    replyTo: quoteResponse.nullable(),
    lampCount: z.int(),
    lampVersion: z.int(),
    lit: z.boolean(),
    unlightUntil: timestampResponse.nullable(),
    status: statusResponse,
    createdAt: timestampResponse,
    editedAt: timestampResponse.nullable(),
  })
  .meta({ id: 'Reply' });

/** A reply that is listed outside its thread. */
export const listedReplyResponse = replyResponse
  .extend({
    questionTitle: z
      .string()
      .nullable()
      .describe('Null if the question was deleted.'),
  })
  .meta({ id: 'ListedReply' });

import { REPORT_TARGET_TYPES } from '@lamplike/rules';
import * as z from 'zod';
import { timestampResponse } from '../http/responses.js';
import { memberResponse } from '../members/responses.js';
import { questionResponse } from '../questions/responses.js';
import { replyResponse } from '../replies/responses.js';
import { MAX_LISTED_REPORTS } from './queue.js';

export const targetResponse = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
});

const reportResponse = z.object({
  id: z.string(),
  reporter: memberResponse,
  reason: z.string(),
  state: z.enum(['open', 'actioned']),
  createdAt: timestampResponse,
});

export const queueItemResponse = targetResponse
  .extend({
    content: z.union([questionResponse, replyResponse, memberResponse]),
    reports: z
      .array(reportResponse)
      .describe(`The latest ${MAX_LISTED_REPORTS}, newest first.`),
    reportCount: z.int(),
  })
  .meta({ id: 'QueueItem' });

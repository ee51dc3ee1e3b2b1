import * as z from 'zod';
import { TEXT_LIMITS } from '../limits.js';
import { normalizeMultiline } from '../text.js';
import { createTextSchema, stringSchema } from './fields.js';

export const REPORT_TARGET_TYPES = ['question', 'reply', 'user'];

export const reportSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  // Not idSchema: a malformed targetId is a 404, like any other unknown id.
  targetId: stringSchema,
  reason: createTextSchema(normalizeMultiline, TEXT_LIMITS.reportReason),
});

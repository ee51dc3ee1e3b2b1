import { ERROR_STATUS_BY_CODE, FIELD_ERROR_CODES } from '@lamplike/rules';
import * as z from 'zod';

export const errorResponse = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS_BY_CODE)),
    message: z.string().describe('For developers. Apps translate `code`.'),
    fields: z.record(z.string(), z.enum(FIELD_ERROR_CODES)).optional(),
    id: z
      .string()
      .optional()
      .describe("With `already_posted`, that post's id."),
  }),
});

export const timestampResponse = z.iso.datetime();

export function createPageResponse(itemResponse) {
  return z.object({
    items: z.array(itemResponse),
    nextCursor: z.string().nullable(),
  });
}

import * as z from 'zod';

export const timestampResponse = z.iso.datetime();

export function createPageResponse(itemResponse) {
  return z.object({
    items: z.array(itemResponse),
    nextCursor: z.string().nullable(),
  });
}

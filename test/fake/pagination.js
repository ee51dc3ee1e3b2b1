import { PAGE_SIZES } from '@lamplike/rules';
import * as z from 'zod';

export const pageQuerySchema = z.object({
  cursor: z.coerce.number().optional(),
  limit: z.coerce.number().default(PAGE_SIZES.default),
});

/** Returns a newest-first page of `records`, which are in ascending id order. */
export function presentPage(
  records,
  { cursor = Infinity, limit },
  presentRecord,
) {
  const remainingRecords = records
    .filter(record => Number(record.id) < cursor)
    .reverse();
  const pageRecords = remainingRecords.slice(
    0,
    Math.min(limit, PAGE_SIZES.max),
  );
  const hasNextPage = remainingRecords.length > pageRecords.length;
  return {
    items: pageRecords.map(presentRecord),
    nextCursor: hasNextPage ? pageRecords.at(-1).id : null,
  };
}

import { idSchema, PAGE_SIZES } from '@lamplike/rules';
import sql, { empty, raw } from 'sql-template-tag';
import * as z from 'zod';

export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce
    .number()
    .min(1)
    .overwrite(limit => Math.min(limit, PAGE_SIZES.max))
    .int()
    .default(PAGE_SIZES.default),
});

/**
 * Selects one row more than `limit`, which shows whether another page exists.
 * The number is a literal, since PostgreSQL replans a bound LIMIT on each run.
 */
export function buildLimitClause(limit) {
  return raw(`LIMIT ${Number(limit) + 1}`);
}

/** Ends a WHERE clause with the cursor, order and limit of a newest-first page. */
export function buildNewestFirstClause(idColumn, { cursor, limit }) {
  const cursorCondition = cursor ? sql`AND ${idColumn} < ${cursor}` : empty;
  return sql`${cursorCondition} ORDER BY ${idColumn} DESC ${buildLimitClause(limit)}`;
}

/** Builds `{ items, nextCursor }`. A row's cursor is its `cursor` column or its id. */
export function presentPage(rows, limit, presentRow) {
  const pageRows = rows.slice(0, limit);
  const lastRow = pageRows.at(-1);
  return {
    items: pageRows.map(presentRow),
    nextCursor: rows.length > limit ? (lastRow.cursor ?? lastRow.id) : null,
  };
}

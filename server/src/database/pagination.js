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
 * A page size is a literal, since PostgreSQL replans a bound LIMIT on each run.
 * Larger limits are bound, as they have too many values to prepare each.
 */
export function buildLimitClause(limit) {
  const rowCount = Number(limit) + 1;
  return sql`LIMIT ${limit <= PAGE_SIZES.max ? raw(String(rowCount)) : rowCount}`;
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

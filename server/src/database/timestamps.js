import sql from 'sql-template-tag';

/**
 * Selects a timestamp as the ISO 8601 text that responses carry. In a list, parsing
 * each one into a Date and serializing it again is a large part of the CPU time.
 */
export function formatTimestamp(column) {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

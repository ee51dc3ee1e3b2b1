import pg from 'pg';
import sql, { raw } from 'sql-template-tag';

/** Returns the sorted names of the tables in which any of `texts` occurs, ignoring case. */
export async function findTablesContaining({ database }, texts) {
  // A bytea column prints as hexadecimal.
  const substrings = texts.flatMap(text => [
    text.toLowerCase(),
    Buffer.from(text).toString('hex'),
  ]);
  const tables = await database.queryRows(sql`
    SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`);
  const matchingNames = [];
  for (const { name } of tables) {
    const rows = await database.queryRows(
      sql`SELECT lower(t::text) AS text FROM ${raw(pg.escapeIdentifier(name))} t`,
    );
    if (
      rows.some(row =>
        substrings.some(substring => row.text.includes(substring)),
      )
    ) {
      matchingNames.push(name);
    }
  }
  return matchingNames;
}

/** Returns, as sorted `table.column` names, the foreign keys that hold the member's id. */
export async function findColumnsReferencingMember({ database }, member) {
  const foreignKeys = await database.queryRows(sql`
    SELECT conrelid::regclass::text AS "table", attname AS "column"
    FROM pg_constraint
    JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
    WHERE confrelid = 'members'::regclass`);
  const matchingNames = [];
  for (const { table, column } of foreignKeys) {
    const { rowCount } = await database.query(
      sql`SELECT FROM ${raw(table)} WHERE ${raw(column)} = ${member.id}`,
    );
    if (rowCount > 0) {
      matchingNames.push(`${table}.${column}`);
    }
  }
  return matchingNames.sort();
}

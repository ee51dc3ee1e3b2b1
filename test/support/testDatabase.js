import { randomBytes } from 'node:crypto';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/postgres.js';

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `lamplike_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function queryDatabase(databaseUrl, statement) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

import { randomBytes } from 'node:crypto';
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

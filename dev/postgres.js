import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAINTENANCE_DATABASE = 'postgres';

/** Returns DATABASE_URL, or a local default with the role that psql would use. */
export function getDevelopmentDatabaseUrl() {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return (
    process.env.DATABASE_URL || `postgres://${role}@127.0.0.1:5432/lamplike_dev`
  );
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseIfMissing(databaseUrl) {
  return runMaintenance(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseUrl) {
  return runMaintenance(databaseUrl, (client, name) =>
    client.query(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
    ),
  );
}

async function runMaintenance(databaseUrl, callback) {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await callback(client, databaseName);
  } finally {
    await client.end();
  }
}

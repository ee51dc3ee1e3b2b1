import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CONNECTION_TIMEOUT_MS } from './connectionOptions.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies pending migrations. Concurrent callers wait on an advisory lock. */
export async function applyMigrations(settings, logger) {
  const migrations = await runner({
    databaseUrl: {
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: message => logger.debug(message),
  }).catch(cause => {
    throw new Error('Failed to migrate the database at DATABASE_URL.', {
      cause,
    });
  });
  for (const { name } of migrations) {
    logger.info({ migration: name }, 'Applied migration');
  }
}

import pg from 'pg';
import sql from 'sql-template-tag';
import { getConnectionOptions } from './connectionOptions.js';
import { createUnavailableError } from './errors.js';
import { createQueryMethods } from './queryMethods.js';

/**
 * `publishEvent` receives each event that a transaction passed to
 * `publishAfterCommit`, and only if that transaction committed.
 */
export function createDatabase({ settings, logger, publishEvent }) {
  const pool = new pg.Pool({
    ...getConnectionOptions(settings),
    max: settings.DATABASE_POOL_SIZE,
  });
  // An 'error' event without a listener ends the process. The pool repeats the
  // errors of its idle clients, which the client's own listener has logged.
  pool.on('error', () => {});
  pool.on('connect', client => {
    client.on('error', error =>
      logger.warn({ error }, 'Database connection lost'),
    );
  });

  async function acquireClient() {
    try {
      return await pool.connect();
    } catch (error) {
      throw createUnavailableError(error);
    }
  }

  async function runTransaction(callback) {
    const client = await acquireClient();
    const events = [];
    const transaction = {
      ...createQueryMethods(client),
      publishAfterCommit: event => events.push(event),
    };
    let result;
    try {
      await transaction.query(sql`BEGIN`);
      result = await callback(transaction);
      await transaction.query(sql`COMMIT`);
    } catch (error) {
      await abortTransaction(client, error);
      throw error;
    }
    client.release();
    events.forEach(event => publishEvent(event));
    return result;
  }

  return {
    ...createQueryMethods(pool),
    runTransaction,
    close: () => pool.end(),
  };
}

// Releasing a client with an error closes its connection, which also rolls back.
async function abortTransaction(client, error) {
  if (error.code === 'database_unavailable') {
    client.release(error);
    return;
  }
  try {
    await client.query('ROLLBACK');
    client.release();
  } catch (rollbackError) {
    client.release(rollbackError);
  }
}

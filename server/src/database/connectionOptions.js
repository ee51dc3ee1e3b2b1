/** For one-off connections, which have no query timeout. */
export const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function getConnectionOptions(settings) {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * 1000;
  return {
    connectionString: settings.DATABASE_URL,
    application_name: 'lamplike',
    // JIT compilation takes far longer than these statements run.
    options: '-c jit=off',
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    // query_timeout only abandons a statement; this also stops it in PostgreSQL.
    statement_timeout: timeoutMs,
    // Releases the row locks of a process that lost its network mid-transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
}

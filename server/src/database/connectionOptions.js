export const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 8000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function getConnectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    application_name: 'lamplike',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of a process that lost its network mid-transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
}

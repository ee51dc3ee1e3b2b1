import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';

/**
 * Locks the viewer's account. Throws a 401 if a concurrent request has deleted
 * the account or ended the session since the token was checked.
 */
export async function lockAccount(transaction, viewer) {
  await transaction.query(
    sql`SELECT FROM accounts WHERE id = ${viewer.accountId} FOR NO KEY UPDATE`,
  );
  // A separate statement, so that it sees what the previous lock holder committed.
  const { rowCount } = await transaction.query(
    sql`SELECT FROM sessions WHERE id = ${viewer.sessionId}`,
  );
  if (rowCount === 0) {
    throw createSessionEndedError();
  }
}

export function createSessionEndedError() {
  return new ApiError(
    'unauthenticated',
    'The session ended while the request was in progress.',
  );
}

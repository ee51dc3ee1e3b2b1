import sql from 'sql-template-tag';
import { publishSessionsEnded } from './endSessions.js';
import { getIdleCutoff } from './sessions.js';

export async function deleteExpiredCodes({ database, clock }) {
  await database.query(sql`
    DELETE FROM sign_in_codes WHERE expires_at <= ${clock.now()}`);
}

/** Also closes the sockets that those sessions opened. */
export function deleteExpiredSessions({ database, clock }) {
  return database.runTransaction(async transaction => {
    const members = await transaction.queryRows(sql`
      WITH expired AS (
        DELETE FROM sessions WHERE last_used_at <= ${getIdleCutoff(clock.now())}
        RETURNING account_id
      )
      SELECT id FROM members WHERE account_id IN (SELECT account_id FROM expired)`);
    members.forEach(member => publishSessionsEnded(transaction, member.id));
  });
}

import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { computeSha256 } from '../hash.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// last_used_at is written at most this often, so most reads write nothing.
const LAST_USED_PRECISION_MS = HOUR_MS;

/** A session has expired if it was last used at or before the returned time. */
export function getIdleCutoff(now) {
  return new Date(now - SESSION_IDLE_TIMEOUT_MS);
}

export async function createSession(
  database,
  { accountId, signInMethod, now },
) {
  const token = randomBytes(32).toString('base64url');
  await database.query(sql`
    INSERT INTO sessions (token_hash, account_id, sign_in_method, created_at, last_used_at)
    VALUES (${computeSha256(token)}, ${accountId}, ${signInMethod}, ${now}, ${now})`);
  return token;
}

/** Returns the viewer, whose `id` is null before onboarding, or null for a bad token. */
export async function authenticateToken({ database, clock }, token) {
  const session = await database.queryRow(sql`
    SELECT s.id, s.account_id, s.last_used_at, m.id AS member_id, m.is_moderator, m.is_suspended
    FROM sessions s
    LEFT JOIN members m ON m.account_id = s.account_id
    WHERE s.token_hash = ${computeSha256(token)}`);
  if (!session) {
    return null;
  }
  const now = clock.now();
  const idleMs = now - session.last_used_at;
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (idleMs >= LAST_USED_PRECISION_MS) {
    await database.query(
      sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${session.id}`,
    );
  }
  return {
    id: session.member_id,
    accountId: session.account_id,
    sessionId: session.id,
    isModerator: session.is_moderator === true,
    isSuspended: session.is_suspended === true,
  };
}

/** Returns those of `sessionIds` that have neither ended nor expired. */
export async function filterActiveSessionIds({ database, clock }, sessionIds) {
  const idleCutoff = getIdleCutoff(clock.now());
  const rows = await database.queryRows(sql`
    SELECT id FROM sessions WHERE id = ANY(${sessionIds}) AND last_used_at > ${idleCutoff}`);
  return rows.map(row => row.id);
}

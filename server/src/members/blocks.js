import sql from 'sql-template-tag';
import { buildNewestFirstClause, presentPage } from '../database/pagination.js';
import { ApiError } from '../errors.js';
import { MEMBER_COLUMNS, presentMember } from './present.js';
import { assertMemberExists } from './profile.js';

export async function blockMember({ database }, viewer, memberId) {
  if (memberId === viewer.id) {
    throw new ApiError(
      'invalid_request',
      `userId ${memberId} is the viewer's own id.`,
    );
  }
  await assertMemberExists(database, memberId);
  await database.query(sql`
    INSERT INTO blocks (blocker_id, blocked_id) VALUES (${viewer.id}, ${memberId})
    ON CONFLICT DO NOTHING`);
}

export async function unblockMember({ database }, viewer, memberId) {
  await database.query(sql`
    DELETE FROM blocks WHERE blocker_id = ${viewer.id} AND blocked_id = ${memberId}`);
}

export async function listBlockedMembers({ database }, viewer, page) {
  const rows = await database.queryRows(sql`
    SELECT b.id, ${MEMBER_COLUMNS} FROM blocks b
    JOIN members m ON m.id = b.blocked_id
    WHERE b.blocker_id = ${viewer.id} ${buildNewestFirstClause(sql`b.id`, page)}`);
  return presentPage(rows, page.limit, presentMember);
}

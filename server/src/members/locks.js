import sql from 'sql-template-tag';
import { createNotFoundError } from '../errors.js';

/** Locks and returns a member, or throws a 404 if the account was deleted. */
export async function lockMember(transaction, memberId) {
  const member = await transaction.queryRow(sql`
    SELECT lumens, is_suspended AS "isSuspended" FROM members
    WHERE id = ${memberId} AND deleted_at IS NULL
    FOR NO KEY UPDATE`);
  if (!member) {
    throw createNotFoundError('member', memberId);
  }
  return member;
}

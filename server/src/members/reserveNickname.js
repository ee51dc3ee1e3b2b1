import { getNicknameKey } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';

/**
 * Reserves `nickname` for the viewer until the transaction ends and returns its
 * key, or throws a 409 if another member has it. Relying on the unique index
 * alone would deadlock two members who request each other's nicknames.
 */
export async function reserveNickname(transaction, viewer, nickname) {
  const nicknameKey = getNicknameKey(nickname);
  await transaction.query(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${nicknameKey}, 0))`,
  );
  const { rowCount } = await transaction.query(sql`
    SELECT FROM members
    WHERE nickname_key = ${nicknameKey} AND account_id <> ${viewer.accountId}`);
  if (rowCount > 0) {
    throw new ApiError('nickname_taken', 'Another member has this nickname.', {
      fields: { nickname: 'taken' },
    });
  }
  return nicknameKey;
}

import { INITIAL_TITLE_ID } from '@lamplike/rules';
import sql from 'sql-template-tag';
import {
  eraseMemberPosts,
  lockMemberThreads,
  removeMemberPhotos,
} from './memberPosts.js';

const LOCK_NOT_AVAILABLE_SQLSTATE = '55P03';

export function isLockTimeout(error) {
  return error.code === LOCK_NOT_AVAILABLE_SQLSTATE;
}

/** Removes a member's data. The caller retries the transaction after a lock timeout. */
export async function deleteMember(
  transaction,
  { memberId, eraseContent, now },
) {
  const questionIds = await lockMemberAndThreads(transaction, memberId);
  if (eraseContent) {
    await eraseMemberPosts(transaction, memberId);
  }
  await removeMemberPhotos(transaction, memberId);
  await deletePrivateRows(transaction, memberId);
  await clearProfile(transaction, memberId, now);
  for (const questionId of questionIds) {
    transaction.publishAfterCommit({ type: 'thread.changed', questionId });
  }
}

/** Returns the ids of the questions in whose threads the member has posted. */
async function lockMemberAndThreads(transaction, memberId) {
  await lockMemberThreads(transaction, memberId);
  // FOR UPDATE blocks every insert that references the member. Those inserts do
  // not follow the lock order, so this transaction times out instead of deadlocking.
  await transaction.query(sql`SET LOCAL lock_timeout = '20ms'`);
  await transaction.query(
    sql`SELECT FROM members WHERE id = ${memberId} FOR UPDATE`,
  );
  // Repeated to include posts that were committed before the member was locked.
  return lockMemberThreads(transaction, memberId);
}

async function deletePrivateRows(transaction, memberId) {
  const statements = [
    sql`DELETE FROM blocks WHERE blocker_id = ${memberId} OR blocked_id = ${memberId}`,
    sql`DELETE FROM follows WHERE member_id = ${memberId}`,
    sql`DELETE FROM idempotency_keys WHERE member_id = ${memberId}`,
    sql`DELETE FROM lumen_entries WHERE member_id = ${memberId}`,
    sql`DELETE FROM notifications WHERE member_id = ${memberId}`,
    sql`DELETE FROM owned_titles WHERE member_id = ${memberId}`,
  ];
  for (const statement of statements) {
    await transaction.query(statement);
  }
}

// Setting deleted_at fires the trigger that removes the reports about the member.
async function clearProfile(transaction, memberId, now) {
  await transaction.query(sql`
    UPDATE members SET
      account_id = NULL, nickname = NULL, nickname_key = NULL,
      interests = DEFAULT, timezone = DEFAULT, language = DEFAULT,
      notify_reply = DEFAULT, notify_lamp = DEFAULT, notify_title = DEFAULT,
      is_moderator = false, is_suspended = false, lumens = 0,
      growth_title_id = ${INITIAL_TITLE_ID}, displayed_title_id = NULL,
      created_at = ${now}, deleted_at = ${now}
    WHERE id = ${memberId}`);
}

import { getNicknameKey } from '@lamplike/rules';
import pRetry from 'p-retry';
import sql from 'sql-template-tag';
import { endSessions } from '../../auth/endSessions.js';
import { lockAccount } from '../../auth/lockAccount.js';
import { createUnavailableError } from '../../database/errors.js';
import { createFieldError } from '../../errors.js';
import { deleteMember, isLockTimeout } from './deleteMember.js';

const LOCK_RETRY_OPTIONS = {
  retries: 12,
  minTimeout: 10,
  maxTimeout: 1000,
  randomize: true,
  shouldRetry: ({ error }) => isLockTimeout(error),
};

export async function deleteAccount({ database, clock }, viewer, confirmation) {
  const attemptDeletion = () =>
    database.runTransaction(transaction =>
      deleteAccountRows(transaction, viewer, confirmation, clock.now()),
    );
  try {
    await pRetry(attemptDeletion, LOCK_RETRY_OPTIONS);
  } catch (error) {
    throw isLockTimeout(error) ? createUnavailableError(error) : error;
  }
}

async function deleteAccountRows(
  transaction,
  viewer,
  { nickname, eraseContent },
  now,
) {
  const { accountId } = viewer;
  await lockAccount(transaction, viewer);
  // Read under the lock, because onboarding may have finished since the token check.
  const { email, memberId, nicknameKey } = await transaction.queryRow(sql`
    SELECT a.email, m.id AS "memberId", m.nickname_key AS "nicknameKey"
    FROM accounts a
    LEFT JOIN members m ON m.account_id = a.id
    WHERE a.id = ${accountId}`);
  if (memberId !== null) {
    assertNicknameMatches(nickname, nicknameKey);
    await deleteMember(transaction, { memberId, eraseContent, now });
  }
  await endSessions(transaction, { accountId, memberId });
  await transaction.query(
    sql`DELETE FROM sign_in_codes WHERE email = ${email}`,
  );
  await transaction.query(sql`DELETE FROM accounts WHERE id = ${accountId}`);
}

function assertNicknameMatches(nickname, expectedKey) {
  if (!nickname) {
    throw createFieldError({ nickname: 'required' });
  }
  if (getNicknameKey(nickname) !== expectedKey) {
    throw createFieldError({ nickname: 'incorrect' });
  }
}

import { verify } from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { findAccountProfile } from '../members/profile.js';
import { endSessions } from './endSessions.js';
import { createSession } from './sessions.js';

const MAX_ATTEMPTS_PER_CODE = 5;

/** Signs in with a mailed code. A new address gets an account. */
export async function signInWithCode({ database, clock }, { email, code }) {
  const now = clock.now();
  // Counted before the comparison, so that parallel attempts cannot exceed the limit.
  const storedCode = await database.queryRow(sql`
    UPDATE sign_in_codes SET attempt_count = attempt_count + 1
    WHERE email = ${email} AND expires_at > ${now} AND attempt_count < ${MAX_ATTEMPTS_PER_CODE}
    RETURNING code_hash`);
  if (!storedCode || !(await verify(storedCode.code_hash, code))) {
    throw createWrongCodeError();
  }
  return database.runTransaction(async transaction => {
    const account = await lockOrCreateAccount(transaction, email, now);
    await consumeCode(transaction, email, storedCode.code_hash);
    // Whoever chose an unverified account's password may not own the address.
    const passwordCleared = !account.is_email_verified;
    if (passwordCleared) {
      await resetUnverifiedAccount(transaction, account.id);
    }
    const token = await createSession(transaction, {
      accountId: account.id,
      signInMethod: 'code',
      now,
    });
    const user = await findAccountProfile(transaction, account.id);
    return { token, user, passwordCleared };
  });
}

// The no-op update locks an existing row and makes RETURNING include it.
function lockOrCreateAccount(transaction, email, now) {
  return transaction.queryRow(sql`
    INSERT INTO accounts (email, is_email_verified, created_at) VALUES (${email}, true, ${now})
    ON CONFLICT (email) DO UPDATE SET created_at = accounts.created_at
    RETURNING id, is_email_verified`);
}

async function consumeCode(transaction, email, codeHash) {
  const { rowCount } = await transaction.query(sql`
    DELETE FROM sign_in_codes WHERE email = ${email} AND code_hash = ${codeHash}`);
  if (rowCount === 0) {
    throw createWrongCodeError();
  }
}

async function resetUnverifiedAccount(transaction, accountId) {
  const { member_id: memberId } = await transaction.queryRow(sql`
    UPDATE accounts SET is_email_verified = true, password_hash = NULL
    WHERE id = ${accountId}
    RETURNING (SELECT id FROM members WHERE account_id = ${accountId}) AS member_id`);
  await endSessions(transaction, { accountId, memberId });
}

function createWrongCodeError() {
  return new ApiError(
    'wrong_code',
    'The code is incorrect, expired or already used.',
  );
}

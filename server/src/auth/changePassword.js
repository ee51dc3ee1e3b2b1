import { PASSWORD_RESET_WINDOW_MS } from '@lamplike/rules';
import { hash } from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { endSessions } from './endSessions.js';
import { createSessionEndedError, lockAccount } from './lockAccount.js';
import { verifyPassword } from './verifyPassword.js';

export async function changePassword(
  services,
  viewer,
  { password, currentPassword },
) {
  await authorizePasswordChange(services, viewer, currentPassword);
  const passwordHash = await hash(password);
  await services.database.runTransaction(async transaction => {
    await lockAccount(transaction, viewer);
    await transaction.query(sql`
      UPDATE accounts SET password_hash = ${passwordHash} WHERE id = ${viewer.accountId}`);
    await endSessions(transaction, {
      accountId: viewer.accountId,
      memberId: viewer.id,
      keptSessionId: viewer.sessionId,
    });
  });
}

/** Requires either a recent code sign-in or the account's current password. */
async function authorizePasswordChange(services, viewer, currentPassword) {
  const session = await services.database.queryRow(sql`
    SELECT s.sign_in_method, s.created_at, a.email, a.password_hash
    FROM sessions s
    JOIN accounts a ON a.id = s.account_id
    WHERE s.id = ${viewer.sessionId}`);
  if (!session) {
    throw createSessionEndedError();
  }
  const ageMs = services.clock.now() - session.created_at;
  if (session.sign_in_method === 'code' && ageMs < PASSWORD_RESET_WINDOW_MS) {
    return;
  }
  if (currentPassword === undefined) {
    throw createWrongPasswordError('required');
  }
  const isCorrect = await verifyPassword(services, {
    email: session.email,
    password: currentPassword,
    passwordHash: session.password_hash,
  });
  if (!isCorrect) {
    throw createWrongPasswordError('incorrect');
  }
}

function createWrongPasswordError(fieldErrorCode) {
  return new ApiError(
    'wrong_password',
    `currentPassword is ${fieldErrorCode}.`,
    { fields: { currentPassword: fieldErrorCode } },
  );
}

import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { findAccountProfile } from '../members/profile.js';
import { createSession } from './sessions.js';
import { verifyPassword } from './verifyPassword.js';

export async function signInWithPassword(services, { email, password }) {
  const { database, clock } = services;
  const account = await database.queryRow(
    sql`SELECT id, password_hash FROM accounts WHERE email = ${email}`,
  );
  const passwordHash = account?.password_hash;
  if (!(await verifyPassword(services, { email, password, passwordHash }))) {
    throw createWrongCredentialsError();
  }
  return database.runTransaction(async transaction => {
    // A password that was changed or cleared during the comparison opens no session.
    const { rowCount } = await transaction.query(sql`
      SELECT FROM accounts
      WHERE id = ${account.id} AND password_hash = ${passwordHash}
      FOR SHARE`);
    if (rowCount === 0) {
      throw createWrongCredentialsError();
    }
    const token = await createSession(transaction, {
      accountId: account.id,
      signInMethod: 'password',
      now: clock.now(),
    });
    return { token, user: await findAccountProfile(transaction, account.id) };
  });
}

function createWrongCredentialsError() {
  return new ApiError(
    'wrong_credentials',
    'No account matches this email and password.',
  );
}

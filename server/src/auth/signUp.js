import { hash } from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { createSession } from './sessions.js';

export async function createAccount({ database, clock }, { email, password }) {
  const passwordHash = await hash(password);
  const now = clock.now();
  return database.runTransaction(async transaction => {
    const account = await transaction.queryRow(sql`
      INSERT INTO accounts (email, password_hash, created_at)
      VALUES (${email}, ${passwordHash}, ${now})
      ON CONFLICT (email) DO NOTHING
      RETURNING id`);
    if (!account) {
      throw new ApiError('email_taken', 'An account with this email exists.', {
        fields: { email: 'taken' },
      });
    }
    const token = await createSession(transaction, {
      accountId: account.id,
      signInMethod: 'password',
      now,
    });
    return { token, user: null };
  });
}

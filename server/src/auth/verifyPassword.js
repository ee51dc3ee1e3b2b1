import { hash, verify } from '@node-rs/argon2';

/**
 * Returns whether `password` matches `passwordHash`, which may be absent.
 * Throws a 429 once `email` has reached its limit of wrong passwords.
 */
export async function verifyPassword(
  { rateLimits },
  { email, password, passwordHash },
) {
  // Counted before the comparison, so that parallel attempts cannot exceed the limit.
  await rateLimits.wrongPasswords.consumePoint(email);
  if (!passwordHash) {
    // Takes as long as a comparison, so the response time reveals no account.
    await hash(password);
    return false;
  }
  const isCorrect = await verify(passwordHash, password);
  if (isCorrect) {
    await rateLimits.wrongPasswords.refundPoint(email);
  }
  return isCorrect;
}

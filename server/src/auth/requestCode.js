import { randomInt } from 'node:crypto';
import {
  DEFAULT_LANGUAGE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@lamplike/rules';
import { hash } from '@node-rs/argon2';
import sql from 'sql-template-tag';
import { ApiError } from '../errors.js';
import { createSignInMail } from '../mail/signInMail.js';

/** Mails a new code, whether or not `email` has an account. */
export async function sendSignInCode(services, { email, language }) {
  const { database, clock } = services;
  const code = generateCode();
  const codeHash = await hash(code);
  const mailLanguage = language ?? (await getAccountLanguage(database, email));
  // Sent before it is stored, so that a failed delivery keeps the previous code valid.
  await sendRateLimitedMail(services, {
    to: email,
    ...createSignInMail(code, mailLanguage),
  });
  const expiresAt = new Date(clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MS);
  await database.query(sql`
    INSERT INTO sign_in_codes (email, code_hash, expires_at)
    VALUES (${email}, ${codeHash}, ${expiresAt})
    ON CONFLICT (email) DO UPDATE SET
      code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

function generateCode() {
  const number = randomInt(10 ** SIGN_IN_CODE_LENGTH);
  return String(number).padStart(SIGN_IN_CODE_LENGTH, '0');
}

async function getAccountLanguage(database, email) {
  const member = await database.queryRow(sql`
    SELECT m.language FROM accounts a
    JOIN members m ON m.account_id = a.id
    WHERE a.email = ${email}`);
  return member?.language ?? DEFAULT_LANGUAGE;
}

// The daily limit is first, so that Retry-After is the longer wait if both are reached.
async function consumeCodePoints({ codesPerDay, codesPerHour }, email) {
  await codesPerDay.consumePoint(email);
  try {
    await codesPerHour.consumePoint(email);
  } catch (error) {
    await codesPerDay.refundPoint(email);
    throw error;
  }
}

async function sendRateLimitedMail({ mailer, rateLimits }, mail) {
  await consumeCodePoints(rateLimits, mail.to);
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    await rateLimits.codesPerHour.refundPoint(mail.to);
    await rateLimits.codesPerDay.refundPoint(mail.to);
    throw new ApiError(
      'mail_unavailable',
      'The mail server did not accept the message.',
      { cause: error },
    );
  }
}

import { randomInt } from 'node:crypto';
import {
  codeRequestSchema,
  codeVerificationSchema,
  DEFAULT_LANGUAGE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  signInSchema,
  signUpSchema,
} from '@lamplike/rules';
import { ApiError } from '../../../server/src/errors.js';
import { createSignInMail } from '../../../server/src/mail/signInMail.js';
import { endAccountSessions, endSession, startSession } from '../sessions.js';

const PUBLIC_POST = { method: 'post', access: 'public' };

export const authRoutes = [
  {
    ...PUBLIC_POST,
    path: '/auth/signup',
    body: signUpSchema,
    status: 201,
    handle: signUp,
  },
  {
    ...PUBLIC_POST,
    path: '/auth/login',
    body: signInSchema,
    handle: signInWithPassword,
  },
  {
    ...PUBLIC_POST,
    path: '/auth/magic/request',
    body: codeRequestSchema,
    status: 202,
    handle: sendCode,
  },
  {
    ...PUBLIC_POST,
    path: '/auth/magic/verify',
    body: codeVerificationSchema,
    handle: signInWithCode,
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'account',
    status: 204,
    handle: (context, { token }) => endSession(context, token),
  },
];

function signUp(context, { body }) {
  if (context.accountsByEmail.has(body.email)) {
    throw new ApiError('email_taken', 'An account has this email.', {
      fields: { email: 'taken' },
    });
  }
  return startSession(
    context,
    addAccount(context, { ...body, isVerified: false }),
  );
}

function signInWithPassword(context, { body }) {
  const account = context.accountsByEmail.get(body.email);
  if (account?.password !== body.password) {
    throw new ApiError('wrong_credentials');
  }
  return startSession(context, account);
}

async function sendCode({ clock, codesByEmail, mailer }, { body }) {
  const { email, language = DEFAULT_LANGUAGE } = body;
  const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () =>
    randomInt(10),
  ).join('');
  codesByEmail.set(email, { code, sentAt: clock.now() });
  await mailer.sendMail({ to: email, ...createSignInMail(code, language) });
  return {};
}

function signInWithCode(context, { body }) {
  const { email, code } = body;
  consumeCode(context, email, code);
  const account =
    context.accountsByEmail.get(email) ??
    addAccount(context, { email, password: null, isVerified: true });
  const passwordCleared = !account.isVerified;
  if (passwordCleared) {
    Object.assign(account, { password: null, isVerified: true });
    endAccountSessions(context, account);
  }
  return { ...startSession(context, account), passwordCleared };
}

function consumeCode({ clock, codesByEmail }, email, code) {
  const storedCode = codesByEmail.get(email);
  if (
    storedCode?.code !== code ||
    clock.now() - storedCode.sentAt >= SIGN_IN_CODE_LIFETIME_MS
  ) {
    throw new ApiError('wrong_code');
  }
  codesByEmail.delete(email);
}

function addAccount({ accountsByEmail }, fields) {
  const account = { ...fields, member: null };
  accountsByEmail.set(account.email, account);
  return account;
}

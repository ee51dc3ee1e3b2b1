import {
  codeRequestSchema,
  codeVerificationSchema,
  passwordChangeSchema,
  signInSchema,
  signUpSchema,
} from '@lamplike/rules';
import * as z from 'zod';
import { ACCESS } from '../http/access.js';
import { meResponse } from '../members/responses.js';
import { changePassword } from './changePassword.js';
import { signInWithCode } from './codeSignIn.js';
import { signOut } from './endSessions.js';
import { signInWithPassword } from './passwordSignIn.js';
import { sendSignInCode } from './requestCode.js';
import { createAccount } from './signUp.js';

const sessionResponse = z.object({
  token: z.string(),
  user: meResponse.nullable(),
});

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account with a password',
    access: ACCESS.public,
    rateLimit: 'signInCalls',
    body: signUpSchema,
    status: 201,
    response: sessionResponse,
    handle: (services, { body }) => createAccount(services, body),
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: ACCESS.public,
    rateLimit: 'signInCalls',
    body: signInSchema,
    response: sessionResponse,
    handle: (services, { body }) => signInWithPassword(services, body),
  },
  {
    method: 'post',
    path: '/auth/magic/request',
    summary: 'Mail a sign-in code',
    access: ACCESS.public,
    rateLimit: 'signInCalls',
    body: codeRequestSchema,
    status: 202,
    response: z.object({}),
    async handle(services, { body }) {
      await sendSignInCode(services, body);
      return {};
    },
  },
  {
    method: 'post',
    path: '/auth/magic/verify',
    summary: 'Sign in with a mailed code',
    access: ACCESS.public,
    rateLimit: 'signInCalls',
    body: codeVerificationSchema,
    response: sessionResponse.extend({ passwordCleared: z.boolean() }),
    handle: (services, { body }) => signInWithCode(services, body),
  },
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    access: ACCESS.account,
    status: 204,
    handle: (services, { viewer }) => signOut(services, viewer),
  },
  {
    method: 'put',
    path: '/me/password',
    summary: 'Set my password and end my other sessions',
    access: ACCESS.account,
    body: passwordChangeSchema,
    status: 204,
    handle: (services, { viewer, body }) =>
      changePassword(services, viewer, body),
  },
];

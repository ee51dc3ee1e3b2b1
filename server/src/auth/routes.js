import { signUpSchema } from '@lamplike/rules';
import * as z from 'zod';
import { ACCESS } from '../http/access.js';
import { meResponse } from '../members/responses.js';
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
];

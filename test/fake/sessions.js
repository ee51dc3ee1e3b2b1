import { randomUUID } from 'node:crypto';
import { presentMe } from './presentMembers.js';
import { publishSessionEnd } from './realtime.js';

export function startSession({ accountsByToken }, account) {
  const token = randomUUID();
  accountsByToken.set(token, account);
  return { token, user: presentMe(account) };
}

export function endSession(context, token) {
  context.accountsByToken.delete(token);
  publishSessionEnd(context, token);
}

export function endAccountSessions(context, account) {
  for (const [token, sessionAccount] of context.accountsByToken) {
    if (sessionAccount === account) {
      endSession(context, token);
    }
  }
}

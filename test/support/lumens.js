import { randomUUID } from 'node:crypto';
import { addLumenEntry } from '../../server/src/rewards/ledger.js';

/** Adds one ledger entry, dated long ago so that it blocks no reward. */
export function grantLumens(server, member, amount) {
  return addLumenEntry(server.database, {
    memberId: member.id,
    amount,
    reason: 'daily_first_answer',
    key: randomUUID(),
    now: new Date(0),
  });
}

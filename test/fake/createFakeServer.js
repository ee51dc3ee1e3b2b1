import { EventEmitter } from 'node:events';
import { createTestClock } from '../support/testClock.js';
import { createAdapter } from './adapter.js';
import { createFakeMailer } from './mailer.js';
import { createFakeRealtime } from './realtime.js';
import { getMember } from './records.js';
import { postAiReply } from './routes/replies.js';

/**
 * An in-memory fake of the core routes, kept equal to the server by test/contract.
 * Pass `adapter` to createApi, and `createRealtime()` as the realtime service.
 *
 * It has no search, rewards, Weekly lists, moderation, AI schedule, rate limits
 * or idempotency keys. Tests call `postAiReply` and `addLumens` instead.
 */
export function createFakeServer() {
  const context = {
    clock: createTestClock(),
    mailer: createFakeMailer(),
    emitter: new EventEmitter().setMaxListeners(0),
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    codesByEmail: new Map(),
    members: [],
    notifications: [],
    questions: [],
    replies: [],
  };

  return {
    clock: context.clock,
    mailer: context.mailer,
    adapter: createAdapter(context),
    createRealtime: () => createFakeRealtime(context),
    postAiReply: (question, card) => postAiReply(context, question.id, card),
    addLumens(member, amount) {
      getMember(context, member.id).lumens += amount;
    },
  };
}

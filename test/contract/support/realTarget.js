import assert from 'node:assert/strict';
import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { startInbox } from '../../support/inbox.js';
import { grantLumens } from '../../support/lumens.js';
import { VALID_CARD } from '../../support/modelServer.js';
import { connectMember as openMemberSocket } from '../../support/socketClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createValidatingClient } from './validatingClient.js';

/** Starts the real server on PostgreSQL, with its mail going over SMTP. */
export async function startRealTarget() {
  const inbox = await startInbox();
  const server = await startTestServer({
    mailer: inbox.mailer,
    model: { requestCompletion: async () => JSON.stringify(VALID_CARD) },
  });

  return {
    guest: createValidatingClient({ baseURL: server.url, adapter: 'fetch' }),
    clock: server.clock,
    waitForCode: inbox.waitForCode,
    addLumens: (member, amount) => grantLumens(server, member, amount),
    triggerAiReply: question => server.clock.setTime(question.aiDueAt),
    connectMember,
    stop: () => Promise.all([server.stop(), inbox.stop()]),
  };
}

async function connectMember(member, question) {
  const client = await openMemberSocket(member, question);
  return {
    waitForMessage: client.waitForMessage,
    subscribe: questionId =>
      client.sendMessage({ type: 'subscribe', questionId }),
    async waitForSessionEnd() {
      assert.equal(
        await client.waitForClose(),
        SOCKET_CLOSE_CODES.unauthenticated,
      );
    },
  };
}

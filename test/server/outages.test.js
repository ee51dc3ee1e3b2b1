import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import pRetry from 'p-retry';
import sql from 'sql-template-tag';
import { sendLogin } from '../support/accounts.js';
import { assertError, assertStatus } from '../support/assertions.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  createLamp,
  createMember,
  createQuestion,
  createReply,
  VALID_QUESTION,
} from '../support/factories.js';
import { createHttpClient } from '../support/httpClient.js';
import { startModelServer } from '../support/modelServer.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectMember } from '../support/socketClient.js';
import { startTcpServer } from '../support/tcpServer.js';
import { startTestServer } from '../support/testServer.js';

// This server reaches the database directly, and writes while another is cut off.
const directServer = await startTestServer();
const proxy = await startDatabaseProxy(directServer.settings.DATABASE_URL);
const silentMailServer = await startTcpServer(socket => socket.resume());
const modelServer = await startModelServer();
const server = await startServerProcess({
  DATABASE_URL: proxy.url,
  SMTP_URL: `smtp://127.0.0.1:${silentMailServer.port}`,
  AI_BASE_URL: modelServer.baseUrl,
});
after(async () => {
  for (const resource of [
    server,
    modelServer,
    silentMailServer,
    proxy,
    directServer,
  ]) {
    await resource.stop();
  }
});
const asker = await createMember(server);
const guide = await createMember(directServer);

// Each dead connection that is left in the pool fails one more query.
function retryUntilSuccess(operation) {
  return pRetry(operation, {
    retries: Infinity,
    maxRetryTime: 30_000,
    factor: 1,
    minTimeout: 50,
  });
}

describe('a mail server that hangs', () => {
  let mailSocket, pendingResponse;

  before(async () => {
    pendingResponse = server.guest.post('/auth/magic/request', {
      email: asker.email,
    });
    [mailSocket] = await silentMailServer.waitForConnection();
  });

  it('does not block a password sign-in', async () => {
    assertStatus(await sendLogin(server, asker.email), 200);
  });

  it('gives the waiting member a 503 when it goes down', async () => {
    mailSocket.destroy();
    assertError(await pendingResponse, 503, 'mail_unavailable');
  });
});

describe('a model that hangs', () => {
  it('blocks no reply or lamp on the question that it was asked', async () => {
    const question = await createQuestion(asker);
    await directServer.database.query(sql`
      UPDATE questions SET ai_next_at = created_at WHERE id = ${question.id}`);
    await modelServer.waitForCall();
    const { lampCount } = await createLamp(
      asker,
      await createReply(guide, question),
    );
    assert.equal(lampCount, 1);
  });
});

describe('a database that drops and refuses connections', () => {
  let question, socket, signedOutSocket, outageResponses;

  before(async () => {
    question = await createQuestion(asker);
    socket = await connectMember(asker, question);
    const member = await createMember(server);
    signedOutSocket = await connectMember(member, question);

    proxy.refuseConnections();
    outageResponses = await Promise.all([
      server.guest.get('/health'),
      sendLogin(server, asker.email),
      asker.get('/questions'),
      asker.post('/questions', VALID_QUESTION),
    ]);
    await createHttpClient(directServer.url, member.token).post('/auth/logout');
    proxy.acceptConnections();
  });

  it('causes a 503 for reads, writes and sign-ins', () => {
    outageResponses.forEach(response =>
      assertError(response, 503, 'database_unavailable'),
    );
  });

  it('serves the first request after it returns', async () => {
    assertStatus(await asker.post('/questions', VALID_QUESTION), 201);
  });

  it('makes connected apps refetch their threads and notifications', async () => {
    await socket.waitForMessage('notifications.changed');
    assert.equal(
      (await socket.waitForMessage('thread.changed')).questionId,
      question.id,
    );
  });

  it('closes the socket of a session that ended meanwhile', async () => {
    assert.equal(
      await signedOutSocket.waitForClose(),
      SOCKET_CLOSE_CODES.unauthenticated,
    );
  });

  it('delivers live events again', async () => {
    await server.waitForLogEntry(
      entry => entry.msg === 'Event bus reconnected',
    );
    const reply = await createReply(guide, question);
    assert.equal(
      (await socket.waitForMessage('reply.created')).reply.id,
      reply.id,
    );
  });
});

describe('a database whose traffic is discarded', () => {
  let shortTimeoutServer, member, outageResponse;

  before(async () => {
    shortTimeoutServer = await startServerProcess({
      DATABASE_URL: proxy.url,
      DATABASE_TIMEOUT_SECONDS: '2',
    });
    member = createHttpClient(shortTimeoutServer.url, asker.token);
    proxy.discardTraffic();
    outageResponse = await member.get('/questions');
    await shortTimeoutServer.waitForLogEntry(
      entry => entry.msg === 'Event bus connection lost',
    );
    proxy.acceptConnections();
  });
  after(() => shortTimeoutServer.stop());

  it('causes a 503 after the timeout', () => {
    assertError(outageResponse, 503, 'database_unavailable');
  });

  it('serves requests again', () =>
    retryUntilSuccess(async () =>
      assertStatus(await member.get('/questions'), 200),
    ));

  it('delivers live events again', async () => {
    await shortTimeoutServer.waitForLogEntry(
      entry => entry.msg === 'Event bus reconnected',
    );
    const question = await createQuestion(guide);
    await retryUntilSuccess(async () => {
      const socket = await connectMember(member, question);
      const reply = await createReply(guide, question);
      assert.equal(
        (await socket.waitForMessage('reply.created')).reply.id,
        reply.id,
      );
    });
  });
});

import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { after, describe, it } from 'node:test';
import {
  assertAiStatus,
  assertOutcome,
  createUniqueQuestion,
  startGuideServer,
} from '../support/guideServer.js';
import { startTcpServer } from '../support/tcpServer.js';
import { createTestDatabase } from '../support/testDatabase.js';

const testDatabase = await createTestDatabase();
const proxyUrl = new URL(testDatabase.url);
const databaseAddress = {
  host: proxyUrl.hostname,
  port: proxyUrl.port || 5432,
};
const proxiedSockets = [];
let isDatabaseReachable = true;

const proxy = await startTcpServer(socket => {
  if (isDatabaseReachable) {
    proxiedSockets.push(socket);
    pipeline(socket, connect(databaseAddress), socket, () => {});
  } else {
    socket.destroy();
  }
});
proxyUrl.host = `127.0.0.1:${proxy.port}`;

const server = await startGuideServer({
  environment: { DATABASE_URL: proxyUrl.href },
});
after(async () => {
  await server.stop();
  await proxy.stop();
  await testDatabase.drop();
});

/** Runs `callback` with the database cut off, until several reconnections have failed. */
async function runDuringOutage(callback) {
  isDatabaseReachable = false;
  proxiedSockets.forEach(socket => socket.destroy());
  callback();
  for (let failureCount = 0; failureCount < 10; failureCount += 1) {
    await proxy.waitForConnection();
  }
  isDatabaseReachable = true;
}

describe('the AI guide, after a database outage,', () => {
  it('posts the card that arrived meanwhile, without a second call', async () => {
    const { question, call } = await server.startAttempt();
    await runDuringOutage(() => call.sendCard());
    await server.waitForAttempt(question);
    await assertAiStatus(server.asker, question, 'posted');
    assert.equal(server.modelServer.listCalls(question).length, 1);
  });

  it('answers a question that became due meanwhile', async () => {
    const question = await createUniqueQuestion(server.asker);
    await runDuringOutage(() => server.clock.setTime(question.aiDueAt));
    (await server.modelServer.waitForCall(question)).sendCard();
    assertOutcome(await server.waitForAttempt(question), 'posted');
  });
});

import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import {
  assertAiStatus,
  assertOutcome,
  createUniqueQuestion,
  startGuideServer,
} from '../support/guideServer.js';
import { createTestDatabase } from '../support/testDatabase.js';

const testDatabase = await createTestDatabase();
const proxy = await startDatabaseProxy(testDatabase.url);
const server = await startGuideServer({
  environment: { DATABASE_URL: proxy.url },
});
after(async () => {
  await server.stop();
  await proxy.stop();
  await testDatabase.drop();
});

/** Runs `callback` with the database cut off, until several reconnections have failed. */
async function runDuringOutage(callback) {
  proxy.refuseConnections();
  callback();
  for (let failureCount = 0; failureCount < 10; failureCount += 1) {
    await proxy.waitForConnection();
  }
  proxy.acceptConnections();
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

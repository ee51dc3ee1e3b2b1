import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { HOUR_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { createMember } from '../support/factories.js';
import {
  assertAiStatus,
  assertOutcome,
  createUniqueQuestion,
} from '../support/guideServer.js';
import { startModelServer } from '../support/modelServer.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectMember } from '../support/socketClient.js';
import { startTestServer } from '../support/testServer.js';

const CONCURRENCY = 2;

describe('the AI guide in real processes', () => {
  let apiServer, modelServer, asker, serverProcesses;

  beforeEach(async () => {
    // This server runs no guide. Its clock is behind, so to the spawned
    // processes each question has been due through hours of downtime.
    apiServer = await startTestServer();
    apiServer.clock.advanceBy(-9 * HOUR_MS);
    modelServer = await startModelServer();
    asker = await createMember(apiServer);
    serverProcesses = [];
  });

  afterEach(async () => {
    await Promise.all(
      serverProcesses.map(serverProcess => serverProcess.stop()),
    );
    await modelServer.stop();
    await apiServer.stop();
  });

  async function startGuideProcess() {
    const serverProcess = await startServerProcess({
      DATABASE_URL: apiServer.settings.DATABASE_URL,
      AI_BASE_URL: modelServer.baseUrl,
      AI_CONCURRENCY: String(CONCURRENCY),
    });
    serverProcesses.push(serverProcess);
    return serverProcess;
  }

  async function interruptCall(question, signal) {
    const serverProcess = await startGuideProcess();
    const call = await modelServer.waitForCall(question);
    const exitResult = await serverProcess.sendSignal(signal);
    await call.waitForClose();
    return exitResult;
  }

  async function completeInNewProcess(question) {
    const serverProcess = await startGuideProcess();
    (await modelServer.waitForCall(question)).sendCard();
    const entry = await serverProcess.waitForLogEntry(
      ({ msg }) => msg === 'AI guide attempt',
    );
    assertOutcome(entry, 'posted');
    await assertAiStatus(asker, question, 'posted');
    return entry;
  }

  it('calls the model once per question across three processes', async () => {
    const socket = await connectMember(asker);
    const questions = await Promise.all(
      Array.from({ length: 30 }, () => createUniqueQuestion(asker)),
    );
    await Promise.all(Array.from({ length: 3 }, startGuideProcess));

    // Each round fills every slot and frees them together, so that claims race.
    const slotCount = serverProcesses.length * CONCURRENCY;
    for (let round = 0; round < questions.length / slotCount; round += 1) {
      const calls = await Promise.all(
        Array.from({ length: slotCount }, () => modelServer.waitForCall()),
      );
      calls.forEach(call => call.sendCard());
      await Promise.all(
        calls.map(() => socket.waitForMessage('notification.created')),
      );
    }

    for (const question of questions) {
      await assertAiStatus(asker, question, 'posted');
      assert.equal(modelServer.listCalls(question).length, 1);
    }
  });

  it('resumes at once after SIGTERM during a call, at no cost in attempts', async () => {
    const question = await createUniqueQuestion(asker);
    assert.equal((await interruptCall(question, 'SIGTERM')).exitCode, 0);
    assert.equal((await completeInNewProcess(question)).attempt, 1);
  });

  it('resumes within a minute of the timeout after SIGKILL during a call', async () => {
    const question = await createUniqueQuestion(asker);
    await interruptCall(question, 'SIGKILL');
    await assertAiStatus(asker, question, 'pending');
    // A real process has no test clock, so the lease is aged instead.
    const elapsedSeconds = apiServer.settings.AI_TIMEOUT_SECONDS + 30;
    await apiServer.database.query(sql`
      UPDATE questions SET ai_next_at = ai_next_at - make_interval(secs => ${elapsedSeconds})`);
    assert.equal((await completeInNewProcess(question)).attempt, 2);
  });
});

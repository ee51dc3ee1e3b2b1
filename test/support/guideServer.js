import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createModelClient } from '../../server/src/guide/modelClient.js';
import { createLogger } from '../../server/src/logger.js';
import { createMembers, createQuestion, fetchBody } from './factories.js';
import { startModelServer } from './modelServer.js';
import { createRecorder } from './recorder.js';
import { startTestServer } from './testServer.js';

/** The model server matches calls to questions by title, so each needs its own. */
export function createUniqueQuestion(member, overrides) {
  return createQuestion(member, {
    title: `Question ${randomUUID()}`,
    ...overrides,
  });
}

/** Also asserts that the thread has one AI reply if posted, and otherwise none. */
export async function assertAiStatus(member, { id }, expectedStatus) {
  const { question, replies } = await fetchBody(member, `/questions/${id}`);
  assert.equal(question.aiStatus, expectedStatus);
  assert.equal(
    replies.filter(reply => reply.isAi).length,
    expectedStatus === 'posted' ? 1 : 0,
  );
}

export function assertOutcome(
  { outcome, cause },
  expectedOutcome,
  expectedCause = null,
) {
  assert.deepEqual(
    { outcome, cause },
    { outcome: expectedOutcome, cause: expectedCause },
  );
}

/** Starts a test server whose AI guide calls a scripted model over HTTP. */
export async function startGuideServer({
  environment,
  timeoutSeconds = 180,
  ...overrides
} = {}) {
  const modelServer = await startModelServer();
  const logRecorder = createRecorder();
  const server = await startTestServer({
    // Enough slots that calls which earlier tests left open delay no later one.
    environment: {
      AI_DELAY_MINUTES: '1',
      AI_CONCURRENCY: '100',
      ...environment,
    },
    model: createModelClient({
      AI_BASE_URL: modelServer.baseUrl,
      AI_MODEL: 'test-model',
      AI_TIMEOUT_SECONDS: timeoutSeconds,
    }),
    logger: createLogger('info', {
      write: line => logRecorder.addItem(JSON.parse(line)),
    }),
    ...overrides,
  });
  const [asker, answerer] = await createMembers(server, 2);

  /** Resolves to the log entry of the question's next finished attempt. */
  function waitForAttempt(question) {
    return logRecorder.waitForItem(
      entry =>
        entry.msg === 'AI guide attempt' && entry.questionId === question.id,
    );
  }

  /** Asks a question, moves the clock to its due time and waits for the call. */
  async function startAttempt(questionOverrides) {
    const question = await createUniqueQuestion(asker, questionOverrides);
    server.clock.setTime(question.aiDueAt);
    return { question, call: await modelServer.waitForCall(question) };
  }

  async function stop() {
    await server.stop();
    await modelServer.stop();
  }

  return {
    ...server,
    modelServer,
    asker,
    answerer,
    logEntries: logRecorder.items,
    waitForAttempt,
    startAttempt,
    stop,
  };
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { fetchBody } from '../../../test/support/factories.js';
import {
  assertAiStatus,
  assertOutcome,
  createUniqueQuestion,
  startGuideServer,
} from '../../../test/support/guideServer.js';
import { createBlankImage, createPhoto } from '../../../test/support/photos.js';
import { startGuideWorker } from './worker.js';

/** Starts a server and makes `questionCount` questions due at once, hours late. */
async function startWithBacklog(context, questionCount, options) {
  const server = await startGuideServer(options);
  context.after(server.stop);
  const questions = [];
  for (let index = 0; index < questionCount; index += 1) {
    questions.push(await createUniqueQuestion(server.asker));
  }
  server.clock.advanceBy(9 * HOUR_MS);
  return { ...server, questions };
}

describe('the guide worker', () => {
  it('claims only the oldest AI_CONCURRENCY questions', async context => {
    const { asker, modelServer, questions } = await startWithBacklog(
      context,
      3,
      {
        environment: { AI_CONCURRENCY: '2' },
      },
    );
    await Promise.all(questions.slice(0, 2).map(modelServer.waitForCall));
    await assertAiStatus(asker, questions[2], 'scheduled');
  });

  it('answers a backlog on first attempts while one call hangs', async context => {
    const { modelServer, questions, waitForAttempt } = await startWithBacklog(
      context,
      5,
      {
        environment: { AI_CONCURRENCY: '2' },
      },
    );
    for (const question of questions.slice(1)) {
      (await modelServer.waitForCall(question)).sendCard();
      const { outcome, attempt } = await waitForAttempt(question);
      assert.deepEqual({ outcome, attempt }, { outcome: 'posted', attempt: 1 });
    }
  });

  it('refills a free slot without waiting for another poll', async context => {
    const server = await startWithBacklog(context, 3, {
      environment: { AI_CONCURRENCY: '1' },
      guidePollIntervalMs: DAY_MS,
    });
    // Replaces the poll timer, so that exactly one poll runs.
    context.mock.method(global, 'setInterval', runPoll => runPoll(), {
      times: 1,
    });
    startGuideWorker(server);
    for (const question of server.questions) {
      (await server.modelServer.waitForCall(question)).sendCard();
      assertOutcome(await server.waitForAttempt(question), 'posted');
    }
  });

  it('holds no connection or row lock during a call', async context => {
    const { database, modelServer, questions } = await startWithBacklog(
      context,
      4,
      {
        environment: { DATABASE_POOL_SIZE: '2' },
      },
    );
    await Promise.all(questions.map(modelServer.waitForCall));
    const lockedRows = await database.queryRows(
      sql`SELECT id FROM questions FOR UPDATE NOWAIT`,
    );
    assert.equal(lockedRows.length, 4);
  });

  it('gives up after three calls that hang', async context => {
    const { clock, questions, waitForAttempt } = await startWithBacklog(
      context,
      1,
      { timeoutSeconds: 0.05 },
    );
    for (const expectedOutcome of ['retrying', 'retrying', 'failed']) {
      assertOutcome(
        await waitForAttempt(questions[0]),
        expectedOutcome,
        'timeout',
      );
      clock.advanceBy(MINUTE_MS);
    }
  });

  it("sends the question's photos in order with AI_SEND_PHOTOS", async context => {
    const server = await startGuideServer({
      environment: { AI_SEND_PHOTOS: 'true' },
    });
    context.after(server.stop);
    const photoUrls = [];
    const expectedParts = [];
    for (const width of [10, 20]) {
      const { url } = await createPhoto(
        server.asker,
        await createBlankImage(width, 10).png().toBuffer(),
      );
      const image = await fetchBody(server.asker, url);
      // Prepended, so that the question's order differs from the upload order.
      photoUrls.unshift(url);
      expectedParts.unshift({
        type: 'image_url',
        image_url: {
          url: `data:image/jpeg;base64,${image.toString('base64')}`,
        },
      });
    }
    const { call } = await server.startAttempt({ photoUrls });
    assert.deepEqual(call.body.messages[1].content.slice(1), expectedParts);
    assert.doesNotMatch(call.userText, /cannot see/);
  });
});

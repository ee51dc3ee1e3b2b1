import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { MINUTE_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import {
  assertAiStatus,
  assertOutcome,
  startGuideServer,
} from '../../../test/support/guideServer.js';
import { VALID_CARD } from '../../../test/support/modelServer.js';

const CARD_JSON = JSON.stringify(VALID_CARD);

const server = await startGuideServer();
after(server.stop);
const { asker, clock, modelServer, startAttempt, waitForAttempt } = server;

describe('a failed attempt', () => {
  const respondersByCause = {
    cut_off: call =>
      call.sendCompletion(VALID_CARD.explanation, { finishReason: 'length' }),
    empty: call => call.sendCompletion(null, { reasoning: CARD_JSON }),
    refused: call => call.sendCompletion(null, { refusal: 'I cannot help.' }),
    too_short: call => call.sendCard({ explanation: 'It is a push.' }),
    too_long: call => call.sendCard({ explanation: 'push '.repeat(400) }),
    malformed_json: call => call.sendCompletion(CARD_JSON.slice(0, -20)),
    http_429: call => call.sendError(429),
    http_500: call => call.sendError(500),
  };
  for (const [cause, respond] of Object.entries(respondersByCause)) {
    it(`posts nothing and schedules a retry after ${cause}`, async () => {
      const { question, call } = await startAttempt();
      respond(call);
      assertOutcome(await waitForAttempt(question), 'retrying', cause);
      await assertAiStatus(asker, question, 'scheduled');
    });
  }

  async function failAndRetry(question, call) {
    call.sendError(500);
    await waitForAttempt(question);
    clock.advanceBy(MINUTE_MS);
    return modelServer.waitForCall(question);
  }

  async function startThirdAttempt() {
    const { question, call: firstCall } = await startAttempt();
    const secondCall = await failAndRetry(question, firstCall);
    return { question, call: await failAndRetry(question, secondCall) };
  }

  async function fetchNextAttemptTime(question) {
    const row = await server.database.queryRow(sql`
      SELECT ai_next_at FROM questions WHERE id = ${question.id}`);
    return row.ai_next_at;
  }

  it('still allows a reply from the third attempt', async () => {
    const { question, call } = await startThirdAttempt();
    call.sendCard();
    await waitForAttempt(question);
    await assertAiStatus(asker, question, 'posted');
  });

  it('is final the third time', async () => {
    const { question, call } = await startThirdAttempt();
    call.sendError(500);
    assertOutcome(await waitForAttempt(question), 'failed', 'http_500');
    await assertAiStatus(asker, question, 'failed');
    assert.equal(await fetchNextAttemptTime(question), null);
  });

  it('is final if the third lease expires', async () => {
    const { question } = await startThirdAttempt();
    clock.advanceBy(4 * MINUTE_MS);
    assertOutcome(await waitForAttempt(question), 'failed', 'lease_expired');
    await assertAiStatus(asker, question, 'failed');
    assert.equal(modelServer.listCalls(question).length, 3);
  });

  it('is retried no sooner than Retry-After says', async () => {
    const { question, call } = await startAttempt();
    const failedAt = clock.now();
    call.sendError(429, { 'Retry-After': '120' });
    await waitForAttempt(question);
    assert.ok((await fetchNextAttemptTime(question)) - failedAt >= 120_000);
  });

  it("is logged without the question's text, even if the error echoes it", async () => {
    const { question, call } = await startAttempt();
    call.sendJson(400, { error: { message: call.userText } });
    const entry = await waitForAttempt(question);
    assert.deepEqual([entry.attempt, typeof entry.durationMs], [1, 'number']);
    assert.ok(!JSON.stringify(server.logEntries).includes(question.title));
  });
});

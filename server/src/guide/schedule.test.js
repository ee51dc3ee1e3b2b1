import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { MINUTE_MS } from '@lamplike/rules';
import { assertStatus } from '../../../test/support/assertions.js';
import {
  createReply,
  VALID_QUESTION,
} from '../../../test/support/factories.js';
import {
  assertAiStatus,
  assertOutcome,
  createUniqueQuestion,
  startGuideServer,
} from '../../../test/support/guideServer.js';
import {
  applyModeration,
  createModerator,
} from '../../../test/support/moderation.js';
import { connectMember } from '../../../test/support/socketClient.js';

const server = await startGuideServer();
after(server.stop);
const { asker, answerer, clock, modelServer, startAttempt, waitForAttempt } =
  server;
const moderator = await createModerator(server);

/** Completes a later question, which proves that the guide has seen earlier due ones. */
async function advancePastDueTime() {
  const { question, call } = await startAttempt();
  call.sendCard();
  await waitForAttempt(question);
}

/** Moves the clock to the due time, waits for thread.changed and returns the socket. */
async function waitForDueTimeEvent(question) {
  const socket = await connectMember(asker, question);
  clock.setTime(question.aiDueAt);
  await socket.waitForMessage('thread.changed');
  return socket;
}

async function completeNextAttempt(question) {
  (await modelServer.waitForCall(question)).sendCard();
  return waitForAttempt(question);
}

async function editBody({ id, title }, body) {
  assertStatus(
    await asker.put(`/questions/${id}`, { ...VALID_QUESTION, title, body }),
    200,
  );
}

describe('a scheduled question', () => {
  it('is due AI_DELAY_MINUTES after it was asked', async () => {
    const { aiDueAt, createdAt } = await createUniqueQuestion(asker);
    assert.equal(Date.parse(aiDueAt) - Date.parse(createdAt), MINUTE_MS);
  });

  it('is not claimed before its due time', async () => {
    const dueQuestion = await createUniqueQuestion(asker);
    clock.advanceBy(MINUTE_MS / 2);
    const laterQuestion = await createUniqueQuestion(asker);
    clock.setTime(dueQuestion.aiDueAt);
    await completeNextAttempt(dueQuestion);
    await assertAiStatus(asker, laterQuestion, 'scheduled');
  });

  for (const [role, member] of Object.entries({ asker, answerer })) {
    it(`is skipped without a call if the ${role} has replied`, async () => {
      const question = await createUniqueQuestion(asker);
      await createReply(member, question);
      await waitForDueTimeEvent(question);
      await assertAiStatus(asker, question, 'skipped');
      assert.equal(modelServer.listCalls(question).length, 0);
    });
  }

  it('is answered if its only reply was deleted before the due time', async () => {
    const question = await createUniqueQuestion(asker);
    const reply = await createReply(answerer, question);
    assertStatus(await answerer.delete(`/replies/${reply.id}`), 204);
    clock.setTime(question.aiDueAt);
    assertOutcome(await completeNextAttempt(question), 'posted');
  });

  it('is never sent to the model once deleted', async () => {
    const question = await createUniqueQuestion(asker, { subject: 'arts' });
    assertStatus(await asker.delete(`/questions/${question.id}`), 204);
    await advancePastDueTime();
    // Deletion erases the title, so the subject identifies this question.
    assert.ok(
      !modelServer
        .listCalls()
        .some(call => call.userText.startsWith('Subject: arts')),
    );
  });

  it('is not sent to the model while hidden', async () => {
    const question = await createUniqueQuestion(asker);
    await applyModeration(moderator, 'hide', 'question', question);
    await advancePastDueTime();
    await assertAiStatus(asker, question, 'scheduled');
  });

  it('is answered once restored', async () => {
    const question = await createUniqueQuestion(asker);
    await applyModeration(moderator, 'hide', 'question', question);
    await advancePastDueTime();
    await applyModeration(moderator, 'restore', 'question', question);
    assertOutcome(await completeNextAttempt(question), 'posted');
  });
});

describe('during the call', () => {
  it('a human reply discards the card', async () => {
    const { question, call } = await startAttempt();
    await createReply(answerer, question);
    call.sendCard();
    assertOutcome(await waitForAttempt(question), 'skipped', 'human_replied');
    await assertAiStatus(asker, question, 'skipped');
  });

  it('an edit sends the new text to the model', async () => {
    const { question, call } = await startAttempt();
    await editBody(question, 'I meant resistance, not current.');
    call.sendCard();
    assertOutcome(
      await waitForAttempt(question),
      'requeued',
      'question_edited',
    );
    assert.match(
      (await modelServer.waitForCall(question)).userText,
      /I meant resistance/,
    );
  });

  it('an edit costs no attempt', async () => {
    const { question, call } = await startAttempt();
    await editBody(question, 'I meant resistance, not current.');
    call.sendCard();
    await waitForAttempt(question);
    assert.equal((await completeNextAttempt(question)).attempt, 1);
    await assertAiStatus(asker, question, 'posted');
  });

  it('an edit that changes nothing keeps the card', async () => {
    const { question, call } = await startAttempt();
    await editBody(question, question.body);
    call.sendCard();
    assertOutcome(await waitForAttempt(question), 'posted');
  });

  it('a deletion discards the card', async () => {
    const { question, call } = await startAttempt();
    assertStatus(await asker.delete(`/questions/${question.id}`), 204);
    call.sendCard();
    assertOutcome(
      await waitForAttempt(question),
      'discarded',
      'question_deleted',
    );
    assertStatus(await asker.get(`/questions/${question.id}`), 404);
  });

  it('hiding the question discards the card and keeps it scheduled', async () => {
    const { question, call } = await startAttempt();
    await applyModeration(moderator, 'hide', 'question', question);
    call.sendCard();
    assertOutcome(
      await waitForAttempt(question),
      'requeued',
      'question_hidden',
    );
    await assertAiStatus(asker, question, 'scheduled');
  });

  it('an expired lease discards the late card in favor of the next attempt', async () => {
    const { question, call: lateCall } = await startAttempt();
    clock.advanceBy(4 * MINUTE_MS);
    const nextCall = await modelServer.waitForCall(question);
    lateCall.sendCard();
    assertOutcome(await waitForAttempt(question), 'discarded', 'lease_expired');
    nextCall.sendCard();
    assertOutcome(await waitForAttempt(question), 'posted');
  });
});

describe('thread.changed is sent when aiStatus becomes', () => {
  it('pending', async () => {
    const question = await createUniqueQuestion(asker);
    await waitForDueTimeEvent(question);
    await assertAiStatus(asker, question, 'pending');
  });

  const respondersByStatus = {
    posted: call => call.sendCard(),
    scheduled: call => call.sendError(500),
  };
  for (const [aiStatus, respond] of Object.entries(respondersByStatus)) {
    it(aiStatus, async () => {
      const question = await createUniqueQuestion(asker);
      const socket = await waitForDueTimeEvent(question);
      respond(await modelServer.waitForCall(question));
      await socket.waitForMessage('thread.changed');
      await assertAiStatus(asker, question, aiStatus);
    });
  }
});

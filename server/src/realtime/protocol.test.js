import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { assertProperties } from '../../../test/support/assertions.js';
import {
  createAccount,
  createLamp,
  createMember,
  createMembers,
  createQuestion,
  createReply,
  VALID_QUESTION,
  VALID_REPLY,
} from '../../../test/support/factories.js';
import {
  applyModeration,
  createModerator,
} from '../../../test/support/moderation.js';
import {
  connectMember,
  openSocket,
} from '../../../test/support/socketClient.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { deleteQuestion, deleteReply } from '../../../test/support/threads.js';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = await startTestServer();
after(server.stop);
const [asker, guide] = await createMembers(server, 2);

function sendSubscribe(client, questionId) {
  client.sendMessage({ type: 'subscribe', questionId });
}

describe('socket sign-in', () => {
  async function assertRejectsFirstMessage(message) {
    const client = await openSocket(server.url);
    client.sendMessage(message);
    assert.equal(
      await client.waitForClose(),
      SOCKET_CLOSE_CODES.unauthenticated,
    );
    assert.deepEqual(client.messages, []);
  }

  it('closes on an unknown token', () =>
    assertRejectsFirstMessage({ type: 'auth', token: 'unknown' }));

  it('closes if the first message is not auth', () =>
    assertRejectsFirstMessage({ type: 'ping', token: asker.token }));

  it('closes before onboarding', async () => {
    const { token } = await createAccount(server);
    await assertRejectsFirstMessage({ type: 'auth', token });
  });

  it('handles a subscription that is sent before ready', async () => {
    const { id: questionId } = await createQuestion(guide);
    const client = await openSocket(server.url);
    client.sendMessage({ type: 'auth', token: guide.token });
    sendSubscribe(client, questionId);
    await client.waitForMessage('subscribed');
    assert.deepEqual(client.messages, [
      { type: 'ready' },
      { type: 'subscribed', questionId },
    ]);
  });
});

describe('socket messages', () => {
  let client, question;

  beforeEach(async () => {
    question = await createQuestion(asker);
    client = await connectMember(asker, question);
  });

  function sendPaddedPing(byteCount) {
    client.socket.send('{"type":"ping"}'.padEnd(byteCount));
  }

  it('answers a ping of exactly 4 KB', async () => {
    sendPaddedPing(4096);
    assert.deepEqual(await client.waitForMessage('pong'), { type: 'pong' });
  });

  it('closes on a message over 4 KB', async () => {
    sendPaddedPing(4097);
    assert.equal(await client.waitForClose(), MESSAGE_TOO_BIG_CLOSE_CODE);
  });

  it('answers invalid JSON with an error', async () => {
    client.socket.send('{');
    assert.equal(
      (await client.waitForMessage('error')).code,
      'invalid_request',
    );
  });

  for (const questionId of ['999999', 'abc']) {
    it(`refuses a subscription to "${questionId}"`, async () => {
      sendSubscribe(client, questionId);
      assert.deepEqual(await client.waitForMessage('error'), {
        type: 'error',
        code: 'not_found',
        questionId,
      });
    });
  }

  it('refuses a subscription to a hidden question', async () => {
    const hiddenQuestion = await createQuestion(guide);
    await applyModeration(
      await createModerator(server),
      'hide',
      'question',
      hiddenQuestion,
    );
    sendSubscribe(client, hiddenQuestion.id);
    assert.equal((await client.waitForMessage('error')).code, 'not_found');
  });

  it('refuses only the 21st subscription', async () => {
    const questions = await Promise.all(
      Array.from({ length: 20 }, () => createQuestion(guide)),
    );
    questions.forEach(({ id }) => sendSubscribe(client, id));
    assertProperties(await client.waitForMessage('error'), {
      code: 'too_many_subscriptions',
      questionId: questions[19].id,
    });
  });

  it('sends a new reply as the HTTP response shows it', async () => {
    const reply = await createReply(guide, question);
    assert.deepEqual(await client.waitForMessage('reply.created'), {
      type: 'reply.created',
      reply,
    });
  });

  it("sends a thread's events in the order of their publication", async () => {
    const { id: replyId, questionId } = await createReply(asker, question);
    await client.waitForMessage('reply.created');
    await server.database.runTransaction(transaction => {
      transaction.publishAfterCommit({
        type: 'reply.created',
        questionId,
        replyId,
      });
      transaction.publishAfterCommit({ type: 'thread.changed', questionId });
    });
    await client.waitForMessage('reply.created');
    const lastMessage = await client.waitForMessage('thread.changed');
    assert.equal(client.messages.at(-1), lastMessage);
  });

  it('sends nothing of a thread after unsubscribe', async () => {
    const otherQuestion = await createQuestion(asker);
    client.sendMessage({ type: 'unsubscribe', questionId: question.id });
    sendSubscribe(client, otherQuestion.id);
    await client.waitForMessage('subscribed');
    await deleteQuestion(asker, question);
    await deleteQuestion(asker, otherQuestion);
    assert.equal(
      (await client.waitForMessage('thread.changed')).questionId,
      otherQuestion.id,
    );
  });

  it("sends a notification to each of the member's sockets", async () => {
    const member = await createMember(server);
    const clients = [await connectMember(member), await connectMember(member)];
    const reply = await createReply(guide, await createQuestion(member));
    for (const { waitForMessage } of clients) {
      assert.equal(
        (await waitForMessage('notification.created')).notification.targetId,
        reply.id,
      );
    }
  });

  for (const [change, applyChange] of Object.entries({
    'a question edit': () =>
      asker.put(`/questions/${question.id}`, VALID_QUESTION),
    'a reply edit': async () =>
      guide.put(
        `/replies/${(await createReply(guide, question)).id}`,
        VALID_REPLY,
      ),
    'a reply deletion': async () =>
      deleteReply(guide, await createReply(guide, question)),
    'the first lamp': async () =>
      createLamp(asker, await createReply(guide, question)),
  })) {
    it(`sends thread.changed after ${change}`, async () => {
      await applyChange();
      assert.deepEqual(await client.waitForMessage('thread.changed'), {
        type: 'thread.changed',
        questionId: question.id,
      });
    });
  }
});

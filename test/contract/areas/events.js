import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProperties } from '../../support/assertions.js';
import {
  createLamp,
  createMember,
  createQuestion,
  createReply,
  fetchBody,
} from '../../support/factories.js';
import { VALID_CARD } from '../../support/modelServer.js';
import {
  createThread,
  deleteReply,
  fetchThread,
} from '../../support/threads.js';
import { createAiThread } from '../support/aiThread.js';
import { buildExpectedMember } from '../support/expectedMember.js';

export function defineEventTests(server) {
  /** Creates a thread to which `connection`, the guide's, is subscribed. */
  async function createSubscribedThread() {
    const thread = await createThread(server);
    const connection = await server.connectMember(
      thread.guide,
      thread.question,
    );
    return { ...thread, connection };
  }

  test('reply.created carries replies of the subscribed thread only', async () => {
    const { reader, question, connection } = await createSubscribedThread();
    await createReply(reader, await createQuestion(reader));

    const reply = await createReply(reader, question);

    assert.deepEqual(await connection.waitForMessage('reply.created'), {
      type: 'reply.created',
      reply,
    });
  });

  test("reply.created carries the AI guide's card", async () => {
    const { asker, question, aiReply } = await createAiThread(server);

    assertProperties(aiReply, {
      author: null,
      isAi: true,
      analogyLead: VALID_CARD.lead,
      body: VALID_CARD.explanation,
      invitation: VALID_CARD.invitation,
    });
    assertProperties(await fetchThread(asker, question), {
      question: { ...question, aiStatus: 'posted', replyCount: 1 },
      replies: [aiReply],
    });
  });

  test('lamp.changed carries the count and its version', async () => {
    const { reader, question, reply, connection } =
      await createSubscribedThread();

    await createLamp(reader, reply);

    assert.deepEqual(await connection.waitForMessage('lamp.changed'), {
      type: 'lamp.changed',
      questionId: question.id,
      replyId: reply.id,
      lampCount: 1,
      lampVersion: 1,
    });
  });

  test('thread.changed follows the lamp that makes a question answered', async () => {
    const { reader, question, reply, connection } =
      await createSubscribedThread();

    await createLamp(reader, reply);

    await connection.waitForMessage('thread.changed');
    const thread = await fetchThread(reader, question);
    assert.equal(thread.question.status, 'answered');
  });

  test('thread.changed follows a deletion', async () => {
    const { guide, question, reply, connection } =
      await createSubscribedThread();

    await deleteReply(guide, reply);

    assert.deepEqual(await connection.waitForMessage('thread.changed'), {
      type: 'thread.changed',
      questionId: question.id,
    });
  });

  test('notification.created carries the listed notification', async () => {
    const { guide, reader, question, reply } = await createThread(server);
    const connection = await server.connectMember(guide);

    await createLamp(reader, reply);

    const { notification } = await connection.waitForMessage(
      'notification.created',
    );
    assertProperties(notification, {
      type: 'lamp',
      targetId: reply.id,
      questionId: question.id,
      actor: buildExpectedMember(reader),
      excerpt: reply.body,
      read: false,
    });
    assert.deepEqual(await fetchBody(guide, '/notifications'), {
      items: [notification],
      nextCursor: null,
      unread: 1,
    });
  });

  test('a subscription to an unknown question is refused', async () => {
    const connection = await server.connectMember(await createMember(server));

    connection.subscribe('999999');

    assert.deepEqual(await connection.waitForMessage('error'), {
      type: 'error',
      code: 'not_found',
      questionId: '999999',
    });
  });

  test('sign-out ends the connection', async () => {
    const member = await createMember(server);
    const connection = await server.connectMember(member);

    await member.post('/auth/logout');

    await assert.doesNotReject(connection.waitForSessionEnd());
  });
}

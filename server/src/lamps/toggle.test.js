import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { HOUR_MS } from '@lamplike/rules';
import { assertError, assertStatus } from '../../../test/support/assertions.js';
import {
  createLamp,
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
} from '../../../test/support/factories.js';
import { connectMember } from '../../../test/support/socketClient.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

describe('lamps', () => {
  let asker, guide, question, reply, lampPath;

  beforeEach(async () => {
    [asker, guide] = await createMembers(server, 2);
    question = await createQuestion(asker);
    reply = await createReply(guide, question);
    lampPath = `/replies/${reply.id}/lamp`;
  });

  function fetchThread() {
    return fetchBody(asker, `/questions/${question.id}`);
  }

  it('sends the new count to subscribers', async () => {
    const socket = await connectMember(guide, question);
    await createLamp(asker, reply);
    assert.deepEqual(await socket.waitForMessage('lamp.changed'), {
      type: 'lamp.changed',
      questionId: question.id,
      replyId: reply.id,
      lampCount: 1,
      lampVersion: 1,
    });
  });

  it("notifies the reply's author", async () => {
    const socket = await connectMember(guide);
    await createLamp(asker, reply);
    const { notification } = await socket.waitForMessage(
      'notification.created',
    );
    assert.equal(notification.type, 'lamp');
    assert.equal(notification.targetId, reply.id);
    assert.equal(notification.actor.id, asker.id);
  });

  it('marks the question as answered', async () => {
    await createLamp(asker, reply);
    assert.equal((await fetchThread()).question.status, 'answered');
  });

  it('reopens the question when its last lamp is removed', async () => {
    await createLamp(asker, reply);
    assertStatus(await asker.delete(lampPath), 200);
    assert.equal((await fetchThread()).question.status, 'open');
  });

  it("rejects a lamp on the member's own reply", async () => {
    assertError(await guide.post(lampPath), 403, 'own_reply_lamp');
  });

  it('keeps a lamp lit after 24 hours', async () => {
    await createLamp(asker, reply);
    server.clock.advanceBy(24 * HOUR_MS + 1);
    assertError(await asker.delete(lampPath), 403, 'unlight_window_closed');
    const [{ lit, lampCount }] = (await fetchThread()).replies;
    assert.deepEqual({ lit, lampCount }, { lit: true, lampCount: 1 });
  });
});

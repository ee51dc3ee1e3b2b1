import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { HOUR_MS } from '@lamplike/rules';
import {
  assertError,
  assertProperties,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createLamp,
  createMembers,
  createReply,
  fetchBody,
  VALID_REPLY,
} from '../../../test/support/factories.js';
import { assertCountersMatchRows } from '../../../test/support/invariants.js';
import { connectMember } from '../../../test/support/socketClient.js';
import { startTestServer } from '../../../test/support/testServer.js';
import {
  createAiReply,
  createThread,
  deleteReply,
  fetchIds,
  fetchThread,
  getIds,
} from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);

describe('lamps', () => {
  let asker, guide, reader, question, reply, lampPath;

  beforeEach(async () => {
    ({ asker, guide, reader, question, reply } = await createThread(server));
    lampPath = `/replies/${reply.id}/lamp`;
  });

  async function fetchReply(member) {
    return (await fetchThread(member, question)).replies[0];
  }

  async function fetchQuestionStatus() {
    return (await fetchThread(asker, question)).question.status;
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
    assertProperties(notification, {
      type: 'lamp',
      targetId: reply.id,
      actor: question.author,
    });
  });

  it('is lit for its giver alone', async () => {
    const { unlightUntil } = await createLamp(asker, reply);
    assertProperties(await fetchReply(asker), { lit: true, unlightUntil });
    assertProperties(await fetchReply(reader), {
      lit: false,
      unlightUntil: null,
    });
  });

  it('makes its receiver a guide', async () => {
    await createLamp(asker, reply);
    assert.deepEqual(
      [reply.author.isGuide, (await fetchReply(asker)).author.isGuide],
      [false, true],
    );
  });

  it('marks the question as answered, whoever lights it', async () => {
    await createLamp(reader, reply);
    assert.equal(await fetchQuestionStatus(), 'answered');
  });

  it('leaves an answered question open to replies', async () => {
    await createLamp(asker, reply);
    assertStatus(
      await reader.post(`/questions/${question.id}/replies`, VALID_REPLY),
      201,
    );
  });

  it('reopens the question when its last lamp is removed', async () => {
    await createLamp(asker, reply);
    assertStatus(await asker.delete(lampPath), 200);
    assert.equal(await fetchQuestionStatus(), 'open');
  });

  it('reopens the question when the lit reply is deleted', async () => {
    await createLamp(asker, reply);
    await deleteReply(guide, reply);
    assert.equal(await fetchQuestionStatus(), 'open');
  });

  it('stays in lampsReceived when the reply is deleted', async () => {
    await createLamp(asker, reply);
    await deleteReply(guide, reply);
    assert.equal((await fetchBody(guide, '/me')).lampsReceived, 1);
  });

  it('counts each giver once in peopleHelped', async () => {
    await createLamp(asker, reply);
    await createLamp(reader, reply);
    await createLamp(asker, await createReply(guide, question));
    assertProperties(await fetchBody(guide, '/me'), {
      lampsReceived: 3,
      peopleHelped: 2,
    });
  });

  it("rejects a lamp on the member's own reply", async () => {
    assertError(await guide.post(lampPath), 403, 'own_reply_lamp');
  });

  it('rejects a lamp on an AI reply', async () => {
    const { id } = await createAiReply(server, question);
    assertError(await asker.post(`/replies/${id}/lamp`), 403, 'ai_reply_lamp');
  });

  it('rejects a lamp on a deleted reply', async () => {
    await deleteReply(guide, reply);
    assertError(await asker.post(lampPath), 404, 'not_found');
  });

  it('changes nothing when an unlit lamp is removed', async () => {
    assertProperties(assertStatus(await asker.delete(lampPath), 200), {
      lit: false,
      lampCount: 0,
      lampVersion: 0,
    });
  });

  it('stays lit after 24 hours, even if lighting was repeated', async () => {
    await createLamp(asker, reply);
    server.clock.advanceBy(24 * HOUR_MS + 1);
    await createLamp(asker, reply);
    assertError(await asker.delete(lampPath), 403, 'unlight_window_closed');
    assertProperties(await fetchReply(asker), { lit: true, lampCount: 1 });
  });

  it('gets a new 24 hours when it is lit again after removal', async () => {
    await createLamp(asker, reply);
    server.clock.advanceBy(23 * HOUR_MS);
    assertStatus(await asker.delete(lampPath), 200);
    await createLamp(asker, reply);
    server.clock.advanceBy(23 * HOUR_MS);
    assertStatus(await asker.delete(lampPath), 200);
  });

  it('notifies once after light, unlight, light', async () => {
    await createLamp(asker, reply);
    await asker.delete(lampPath);
    assertProperties(await createLamp(asker, reply), {
      lit: true,
      lampCount: 1,
      lampVersion: 3,
    });
    assert.equal((await fetchIds(guide, '/notifications')).length, 1);
  });

  it('counts 10 concurrent calls of one member once', async () => {
    await Promise.all(
      Array.from({ length: 10 }, () => createLamp(asker, reply)),
    );
    assert.equal((await fetchReply(asker)).lampCount, 1);
    await assertCountersMatchRows(server.settings.DATABASE_URL);
  });

  it('counts 50 concurrent members', async () => {
    const givers = await createMembers(server, 50);
    await Promise.all(givers.map(giver => createLamp(giver, reply)));
    assert.equal((await fetchReply(asker)).lampCount, 50);
    await assertCountersMatchRows(server.settings.DATABASE_URL);
  });

  it('lists lit replies, most recently lit first', async () => {
    const laterReply = await createReply(guide, question);
    await createLamp(asker, laterReply);
    await createLamp(asker, reply);
    const { items, nextCursor } = await fetchBody(asker, '/me/lit?limit=1');
    assert.deepEqual(getIds(items), [reply.id]);
    assert.deepEqual(await fetchIds(asker, `/me/lit?cursor=${nextCursor}`), [
      laterReply.id,
    ]);
  });
});

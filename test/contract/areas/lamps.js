import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@lamplike/rules';
import {
  assertError,
  assertProperties,
  assertStatus,
} from '../../support/assertions.js';
import { createLamp, fetchBody } from '../../support/factories.js';
import { createThread, fetchThread } from '../../support/threads.js';
import { createAiThread } from '../support/aiThread.js';

function sendUnlight(member, reply) {
  return member.delete(`/replies/${reply.id}/lamp`);
}

export function defineLampTests(server) {
  test('lighting returns the lamp state', async () => {
    const { reader, reply } = await createThread(server);

    const { unlightUntil, ...lamp } = await createLamp(reader, reply);

    assert.deepEqual(lamp, {
      replyId: reply.id,
      lampCount: 1,
      lampVersion: 1,
      lit: true,
    });
    assert.equal(
      Math.round((Date.parse(unlightUntil) - server.clock.now()) / HOUR_MS),
      24,
    );
  });

  test('lighting is idempotent', async () => {
    const { reader, reply } = await createThread(server);
    const lamp = await createLamp(reader, reply);

    assert.deepEqual(await createLamp(reader, reply), lamp);
  });

  test('a reply is lit only for the giver', async () => {
    const { asker, reader, question, reply } = await createThread(server);

    await createLamp(reader, reply);

    const readerThread = await fetchThread(reader, question);
    const askerThread = await fetchThread(asker, question);
    assertProperties(readerThread.replies[0], { lampCount: 1, lit: true });
    assertProperties(askerThread.replies[0], { lampCount: 1, lit: false });
  });

  test("a lamp counts on the receiver's profile", async () => {
    const { guide, reader, reply } = await createThread(server);

    await createLamp(reader, reply);

    assertProperties(await fetchBody(guide, '/me'), {
      lampsReceived: 1,
      peopleHelped: 1,
      isGuide: true,
    });
  });

  test('unlighting returns the lamp state', async () => {
    const { reader, reply } = await createThread(server);
    await createLamp(reader, reply);

    assert.deepEqual(assertStatus(await sendUnlight(reader, reply), 200), {
      replyId: reply.id,
      lampCount: 0,
      lampVersion: 2,
      lit: false,
      unlightUntil: null,
    });
  });

  test('lighting again sends no second notification', async () => {
    const { guide, reader, reply } = await createThread(server);
    await createLamp(reader, reply);
    assertStatus(await sendUnlight(reader, reply), 200);

    await createLamp(reader, reply);

    assertProperties(await fetchBody(guide, '/notifications'), { unread: 1 });
  });

  test('unlighting after 25 hours is refused', async () => {
    const { reader, reply } = await createThread(server);
    await createLamp(reader, reply);
    server.clock.advanceBy(25 * HOUR_MS);

    assertError(await sendUnlight(reader, reply), 403, 'unlight_window_closed');
  });

  test("a lamp on one's own reply is refused", async () => {
    const { guide, reply } = await createThread(server);

    assertError(
      await guide.post(`/replies/${reply.id}/lamp`),
      403,
      'own_reply_lamp',
    );
  });

  test('a lamp on the AI reply is refused', async () => {
    const { asker, aiReply } = await createAiThread(server);

    assertError(
      await asker.post(`/replies/${aiReply.id}/lamp`),
      403,
      'ai_reply_lamp',
    );
  });
}

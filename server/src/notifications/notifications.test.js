import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import {
  assertProperties,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createLamp,
  createReply,
  fetchBody,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import {
  createAiReply,
  createThread,
  deleteReply,
  fetchIds,
} from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);

function fetchNotifications(member, query = '') {
  return fetchBody(member, `/notifications${query}`);
}

async function countNotifications(member, target) {
  const { items } = await fetchNotifications(member);
  return items.filter(item => item.targetId === target.id).length;
}

describe('notifications', () => {
  let asker, guide, reader, question, reply, followPath;

  beforeEach(async () => {
    ({ asker, guide, reader, question, reply } = await createThread(server));
    followPath = `/questions/${question.id}/follow`;
  });

  it('tells the asker about a reply', async () => {
    assertProperties((await fetchNotifications(asker)).items[0], {
      type: 'reply',
      targetId: reply.id,
      questionId: question.id,
      actor: reply.author,
      excerpt: reply.body,
      read: false,
    });
  });

  it('tells the asker about an AI reply, without an actor', async () => {
    const aiReply = await createAiReply(server, question);
    assertProperties((await fetchNotifications(asker)).items[0], {
      targetId: aiReply.id,
      actor: null,
    });
  });

  it('tells a follower about a reply', async () => {
    await reader.put(followPath);
    assert.equal(
      await countNotifications(reader, await createReply(guide, question)),
      1,
    );
  });

  it('tells the author of the answered reply', async () => {
    const childReply = await createReply(reader, question, {
      replyToId: reply.id,
    });
    assert.equal(await countNotifications(guide, childReply), 1);
  });

  it('does not tell other authors in the thread', async () => {
    assert.equal(
      await countNotifications(guide, await createReply(reader, question)),
      0,
    );
  });

  it('tells a member with two roles once', async () => {
    assertStatus(await guide.put(followPath), 204);
    const childReply = await createReply(reader, question, {
      replyToId: reply.id,
    });
    assert.equal(await countNotifications(guide, childReply), 1);
  });

  it('never tells the writer', async () => {
    assert.equal(
      await countNotifications(asker, await createReply(asker, question)),
      0,
    );
  });

  for (const [disabledType, remainingType] of [
    ['reply', 'lamp'],
    ['lamp', 'reply'],
  ]) {
    it(`makes none of type "${disabledType}" once it is switched off`, async () => {
      await guide.patch('/me', { notify: { [disabledType]: false } });
      await createReply(asker, question, { replyToId: reply.id });
      await createLamp(asker, reply);
      const { items } = await fetchNotifications(guide);
      assert.deepEqual(
        items.map(item => item.type),
        [remainingType],
      );
    });
  }

  it('makes none for the reply or lamp of a blocked member', async () => {
    assertStatus(await guide.put(`/me/blocks/${reader.id}`), 204);
    await createReply(reader, question, { replyToId: reply.id });
    await createLamp(reader, reply);
    assert.deepEqual((await fetchNotifications(guide)).items, []);
  });

  it("still tells a blocked member about the blocker's lamp", async () => {
    assertStatus(await reader.put(`/me/blocks/${guide.id}`), 204);
    await createLamp(reader, reply);
    assert.equal(await countNotifications(guide, reply), 1);
  });

  it('keeps markup characters in the excerpt', async () => {
    const body = "a*b*c $5 and $10 <b>x</b> '; -- {{name}}";
    await createReply(guide, question, { body });
    assert.equal((await fetchNotifications(asker)).items[0].excerpt, body);
  });

  it('has no excerpt once the reply is deleted', async () => {
    await deleteReply(guide, reply);
    assertProperties((await fetchNotifications(asker)).items[0], {
      targetId: reply.id,
      excerpt: null,
    });
  });

  it('counts unread ones beyond the page', async () => {
    await createReply(guide, question);
    assert.equal((await fetchNotifications(asker, '?limit=1')).unread, 2);
  });

  it('marks all as read without ids', async () => {
    await createReply(guide, question);
    assertStatus(await asker.post('/notifications/read'), 204);
    assert.equal((await fetchNotifications(asker)).unread, 0);
  });

  it('marks only the given ids as read', async () => {
    const ids = await fetchIds(asker, '/notifications');
    await createReply(guide, question);
    await asker.post('/notifications/read', { ids });
    const { items } = await fetchNotifications(asker);
    assert.deepEqual(
      items.map(item => item.read),
      [false, true],
    );
  });

  it("does not mark another member's as read", async () => {
    const ids = await fetchIds(asker, '/notifications');
    assertStatus(await reader.post('/notifications/read', { ids }), 204);
    assert.equal((await fetchNotifications(asker)).unread, 1);
  });
});

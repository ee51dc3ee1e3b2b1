import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { assertStatus } from '../../../test/support/assertions.js';
import {
  createLamp,
  createMember,
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { deleteReply } from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);

const [asker, reader] = await createMembers(server, 2);
let member;

beforeEach(async () => {
  member = await createMember(server);
});

function createAnswers(count) {
  return Promise.all(
    Array.from({ length: count }, async () =>
      createReply(member, await createQuestion(asker)),
    ),
  );
}

function createLamps(giver, replies) {
  return Promise.all(replies.map(reply => createLamp(giver, reply)));
}

async function fetchOwnedTitleIds() {
  const { items } = await fetchBody(member, '/titles');
  return items.filter(title => title.owned).map(title => title.id);
}

async function fetchShownTitleId() {
  return (await fetchBody(member, '/me')).title.id;
}

async function equipInitialTitle() {
  return assertStatus(await member.post('/titles/guide-seed/equip'), 200);
}

describe('growth titles', () => {
  it('awards Little Guide at the fifth answer', async () => {
    await createLamps(asker, (await createAnswers(4)).slice(0, 3));
    assert.deepEqual(await fetchOwnedTitleIds(), ['guide-seed']);
    await createAnswers(1);
    assert.deepEqual(await fetchOwnedTitleIds(), [
      'guide-seed',
      'little-guide',
    ]);
  });

  it('awards Little Guide at the third lamp on 5 answers', async () => {
    const replies = await createAnswers(5);
    await createLamps(asker, replies.slice(0, 2));
    assert.equal(await fetchShownTitleId(), 'guide-seed');
    await createLamp(asker, replies[2]);
    assert.equal(await fetchShownTitleId(), 'little-guide');
  });

  it('awards Ordinary Guide at the 20th answer with 25 lamps', async () => {
    const replies = await createAnswers(19);
    await createLamps(asker, replies);
    await createLamps(reader, replies.slice(0, 6));
    assert.equal(await fetchShownTitleId(), 'little-guide');
    await createAnswers(1);
    assert.equal(await fetchShownTitleId(), 'ordinary-guide');
  });

  it('awards Ordinary Guide at the 25th lamp on 20 answers', async () => {
    const replies = await createAnswers(20);
    await createLamps(asker, replies);
    await createLamps(reader, replies.slice(0, 4));
    assert.equal(await fetchShownTitleId(), 'little-guide');
    await createLamp(reader, replies[4]);
    assert.equal(await fetchShownTitleId(), 'ordinary-guide');
  });

  it("does not count a reply on the member's own question", async () => {
    await createLamps(asker, await createAnswers(4));
    await createReply(member, await createQuestion(member));
    assert.deepEqual(await fetchOwnedTitleIds(), ['guide-seed']);
  });

  it('notifies once when concurrent lamps cross the threshold', async () => {
    await createLamps(asker, await createAnswers(5));
    const { items } = await fetchBody(member, '/notifications');
    assert.deepEqual(
      items.filter(item => item.type === 'title').map(item => item.targetId),
      ['little-guide'],
    );
  });

  it('does not notify if title notifications are switched off', async () => {
    await member.patch('/me', { notify: { title: false, lamp: false } });
    await createLamps(asker, await createAnswers(5));
    assert.deepEqual((await fetchBody(member, '/notifications')).items, []);
  });

  it('keeps a title when the counts fall below its threshold', async () => {
    const replies = await createAnswers(5);
    await createLamps(asker, replies);
    await deleteReply(member, replies[0]);
    await createLamp(reader, replies[1]);
    assert.equal(
      (await fetchBody(member, '/me')).growthTitleId,
      'little-guide',
    );
  });

  it('does not replace an equipped title', async () => {
    await equipInitialTitle();
    await createLamps(asker, await createAnswers(5));
    assert.equal(await fetchShownTitleId(), 'guide-seed');
  });
});

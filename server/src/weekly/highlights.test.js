import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { HOUR_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import { deleteAccount } from '../../../test/support/accounts.js';
import {
  createLamp,
  createMember,
  createQuestion,
  createReply,
  fetchBody,
} from '../../../test/support/factories.js';
import {
  applyModeration,
  createModerator,
} from '../../../test/support/moderation.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { deleteQuestion, deleteReply } from '../../../test/support/threads.js';

const WEDNESDAY_NOON = '2027-11-03T12:00Z';

const server = await startTestServer();
after(server.stop);
server.clock.setTime(WEDNESDAY_NOON);

const moderator = await createModerator(server);
const [guide, ada, ben, cleo, dana, emil, finn] = await createNamedMembers([
  'Guide',
  'ada',
  'Ben',
  'cleo',
  'Dana',
  'Émil',
  'Finn',
]);
let question, replies;

function createNamedMembers(nicknames) {
  return Promise.all(
    nicknames.map(nickname => createMember(server, { nickname })),
  );
}

async function createLampsInOrder(givers, reply) {
  for (const giver of givers) {
    await createLamp(giver, reply);
  }
}

async function fetchNicknames(viewer = moderator) {
  const { litTheMost, reliableGuides } = await fetchBody(viewer, '/weekly');
  return {
    givers: litTheMost.map(member => member.nickname),
    guides: reliableGuides.map(member => member.nickname),
  };
}

describe('Weekly', () => {
  beforeEach(async () => {
    server.clock.setTime(WEDNESDAY_NOON);
    await server.database.query(sql`DELETE FROM lamps`);
    question = await createQuestion(moderator);
    replies = [
      await createReply(guide, question),
      await createReply(guide, question),
    ];
  });

  it('sorts names without case or accent, whatever their counts', async () => {
    await createLampsInOrder([finn, emil, cleo, ben, ada], replies[0]);
    await createLamp(finn, replies[1]);
    assert.deepEqual((await fetchNicknames()).givers, [
      'ada',
      'Ben',
      'cleo',
      'Émil',
      'Finn',
    ]);
  });

  it("sorts names by the viewer's language", async () => {
    const givers = await createNamedMembers(['张三', '李四', '민아']);
    await createLampsInOrder([...givers, ben], replies[0]);
    const expectedOrders = {
      en: ['Ben', '민아', '张三', '李四'],
      // Korean sorts Han characters by their reading: 李 is 리.
      ko: ['李四', '민아', '张三', 'Ben'],
      zh: ['李四', '张三', 'Ben', '민아'],
    };
    for (const [language, expectedOrder] of Object.entries(expectedOrders)) {
      const viewer = await createMember(server, { language });
      assert.deepEqual((await fetchNicknames(viewer)).givers, expectedOrder);
    }
  });

  it('prefers a higher count to an earlier lamp', async () => {
    await createLampsInOrder([ada, ben, cleo, dana, emil, finn], replies[0]);
    await createLamp(finn, replies[1]);
    assert.deepEqual((await fetchNicknames()).givers, [
      'ada',
      'Ben',
      'cleo',
      'Dana',
      'Finn',
    ]);
  });

  it('gives a tie for fifth to whoever reached the count first', async () => {
    await createLampsInOrder([ada, ben, cleo, dana, emil, finn], replies[0]);
    await createLampsInOrder([finn, emil, dana, cleo, ben, ada], replies[1]);
    assert.deepEqual((await fetchNicknames()).givers, [
      'Ben',
      'cleo',
      'Dana',
      'Émil',
      'Finn',
    ]);
  });

  it('lists a guide from the third lamp across their replies', async () => {
    await createLampsInOrder([ada, ben], replies[0]);
    assert.deepEqual((await fetchNicknames()).guides, []);
    await createLamp(ada, replies[1]);
    assert.deepEqual((await fetchNicknames()).guides, ['Guide']);
  });

  it('carries no counts or positions', async () => {
    await createLampsInOrder([ada, ben, cleo], replies[0]);
    const { litTheMost, reliableGuides, ...bounds } = await fetchBody(
      ada,
      '/weekly',
    );
    assert.deepEqual(Object.keys(bounds), ['startsAt', 'endsAt']);
    for (const member of [litTheMost[0], reliableGuides[0]]) {
      assert.deepEqual(Object.keys(member), [
        'id',
        'nickname',
        'title',
        'isGuide',
      ]);
    }
  });

  it('is empty again on Monday', async () => {
    await createLampsInOrder([ada, ben, cleo], replies[0]);
    server.clock.setTime('2027-11-08T00:00Z');
    assert.deepEqual(await fetchNicknames(), { givers: [], guides: [] });
  });

  it("includes the last hour of New York's 169-hour week", async () => {
    const viewer = await createMember(server, { timezone: 'America/New_York' });
    server.clock.setTime('2027-11-08T04:30Z');
    await createLamp(ada, replies[0]);
    const { startsAt, endsAt, litTheMost } = await fetchBody(viewer, '/weekly');
    assert.equal(startsAt, '2027-11-01T04:00:00.000Z');
    assert.equal(Date.parse(endsAt) - Date.parse(startsAt), 169 * HOUR_MS);
    assert.equal(litTheMost[0].id, ada.id);
  });

  const removalsByDescription = {
    'a hidden reply': () =>
      applyModeration(moderator, 'hide', 'reply', replies[0]),
    'a deleted reply': () => deleteReply(guide, replies[0]),
    'a reply under a hidden question': () =>
      applyModeration(moderator, 'hide', 'question', question),
  };
  for (const [description, removeReply] of Object.entries(
    removalsByDescription,
  )) {
    it(`ignores lamps on ${description}`, async () => {
      await createLampsInOrder([ada, ben, cleo], replies[0]);
      await removeReply();
      assert.deepEqual(await fetchNicknames(), { givers: [], guides: [] });
    });
  }

  it('counts lamps again only once the reply and its question are restored', async () => {
    await createLamp(ada, replies[0]);
    await applyModeration(moderator, 'hide', 'reply', replies[0]);
    await applyModeration(moderator, 'hide', 'question', question);
    await applyModeration(moderator, 'restore', 'question', question);
    assert.deepEqual((await fetchNicknames()).givers, []);
    await applyModeration(moderator, 'restore', 'reply', replies[0]);
    assert.deepEqual((await fetchNicknames()).givers, ['ada']);
  });

  it('counts lamps under a deleted question', async () => {
    await createLampsInOrder([ada, ben, cleo], replies[0]);
    await deleteQuestion(moderator, question);
    assert.deepEqual((await fetchNicknames()).guides, ['Guide']);
  });

  it('replaces a former member with the next giver', async () => {
    const giver = await createMember(server);
    await createLampsInOrder([giver, ada, ben, cleo, dana, emil], replies[0]);
    await deleteAccount(giver);
    assert.deepEqual((await fetchNicknames()).givers, [
      'ada',
      'Ben',
      'cleo',
      'Dana',
      'Émil',
    ]);
  });

  it('counts the lamps that a former member gave', async () => {
    const giver = await createMember(server);
    await createLampsInOrder([giver, ada, ben], replies[0]);
    await deleteAccount(giver);
    assert.deepEqual((await fetchNicknames()).guides, ['Guide']);
  });

  it('omits a former member from the guides', async () => {
    const author = await createMember(server);
    await createLampsInOrder(
      [ada, ben, cleo],
      await createReply(author, question),
    );
    await deleteAccount(author);
    assert.deepEqual((await fetchNicknames()).guides, []);
  });
});

import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import {
  assertFieldErrors,
  assertProperties,
} from '../../../test/support/assertions.js';
import {
  createLamp,
  createMember,
  createQuestion,
  createReply,
  fetchBody,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import {
  createAiReply,
  fetchIds,
  getIds,
} from '../../../test/support/threads.js';

// Every question gets the same timestamp.
const now = new Date();
const server = await startTestServer({ clock: { now: () => now } });
after(server.stop);
const member = await createMember(server, { interests: ['math', 'arts'] });
const guide = await createMember(server);

describe('GET /questions filters', () => {
  const questions = {};

  before(async () => {
    for (const [name, subject] of [
      ['answeredMath', 'math'],
      ['repliedMath', 'math'],
      ['aiRepliedPhysics', 'physics'],
      ['newArts', 'arts'],
    ]) {
      questions[name] = await createQuestion(member, { subject });
    }
    await createLamp(member, await createReply(guide, questions.answeredMath));
    await createReply(guide, questions.repliedMath);
    await createAiReply(server, questions.aiRepliedPhysics);
  });

  for (const [query, expectedNames] of [
    [
      'filter=all',
      ['newArts', 'aiRepliedPhysics', 'repliedMath', 'answeredMath'],
    ],
    ['filter=unanswered', ['newArts', 'aiRepliedPhysics', 'repliedMath']],
    ['filter=subjects', ['newArts', 'repliedMath', 'answeredMath']],
    ['filter=&cursor=&subject=math', ['repliedMath', 'answeredMath']],
    ['filter=unanswered&subject=math', ['repliedMath']],
    ['filter=subjects&subject=physics', []],
  ]) {
    it(`lists ?${query}, newest first`, async () => {
      assert.deepEqual(
        await fetchIds(member, `/questions?${query}`),
        expectedNames.map(name => questions[name].id),
      );
    });
  }

  it('lists nothing under My subjects for a member without interests', async () => {
    assert.deepEqual(await fetchBody(guide, '/questions?filter=subjects'), {
      items: [],
      nextCursor: null,
    });
  });

  it('counts an AI reply as a reply but not as a human one', async () => {
    const { items } = await fetchBody(member, '/questions?subject=physics');
    assertProperties(items[0], { replyCount: 1, humanReplyCount: 0 });
  });
});

describe('GET /questions paging', () => {
  before(() =>
    Promise.all(
      Array.from({ length: 55 }, (_, index) =>
        createQuestion(guide, { subject: index % 2 ? 'math' : 'arts' }),
      ),
    ),
  );

  async function fetchAllIds(filter, runBetweenPages) {
    const ids = [];
    let cursor = '';
    while (cursor !== null) {
      const page = await fetchBody(
        member,
        `/questions?filter=${filter}&cursor=${cursor}`,
      );
      ids.push(...getIds(page.items));
      cursor = page.nextCursor;
      await runBetweenPages();
    }
    return ids;
  }

  it('returns 20 items by default', async () => {
    assert.equal((await fetchIds(member, '/questions')).length, 20);
  });

  it('cuts a larger limit to 50', async () => {
    assert.equal((await fetchIds(member, '/questions?limit=51')).length, 50);
  });

  it('gives no cursor when the last page is exactly full', async () => {
    assertProperties(
      await fetchBody(member, '/questions?subject=physics&limit=1'),
      { nextCursor: null },
    );
  });

  for (const [filter, condition] of [
    ['all', sql`true`],
    ['unanswered', sql`NOT is_answered`],
    ['subjects', sql`subject IN ('math', 'arts')`],
  ]) {
    it(`neither repeats nor skips under "${filter}" while questions arrive`, async () => {
      const rows = await server.database.queryRows(
        sql`SELECT id FROM questions WHERE ${condition} ORDER BY id DESC`,
      );
      const ids = await fetchAllIds(filter, () =>
        createQuestion(guide, { subject: 'math' }),
      );
      assert.deepEqual(ids, getIds(rows));
    });
  }

  for (const [field, value] of [
    ['limit', '0'],
    ['limit', '1.5'],
    ['limit', 'ten'],
    ['cursor', 'abc'],
    ['filter', 'top'],
  ]) {
    it(`rejects ?${field}=${value}`, async () => {
      assertFieldErrors(await member.get(`/questions?${field}=${value}`), {
        [field]: 'invalid',
      });
    });
  }
});

import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { MINUTE_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import {
  assertError,
  assertFieldErrors,
  assertProperties,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
  VALID_QUESTION,
  VALID_REPLY,
} from '../../../test/support/factories.js';
import {
  applyModeration,
  createModerator,
} from '../../../test/support/moderation.js';
import { startTestServer } from '../../../test/support/testServer.js';
import {
  createAiReply,
  deleteQuestion,
  deleteReply,
  fetchIds,
  fetchThread,
} from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);
const [asker, guide] = await createMembers(server, 2);
const moderator = await createModerator(server);

describe('POST /questions', () => {
  it('schedules the AI guide 10 minutes after posting', async () => {
    const question = await createQuestion(asker);
    assertProperties(question, { status: 'open', aiStatus: 'scheduled' });
    assert.equal(
      Date.parse(question.aiDueAt) - Date.parse(question.createdAt),
      10 * MINUTE_MS,
    );
  });

  for (const [name, content] of [
    ['a title of 120 emoji', { title: '😀'.repeat(120) }],
    [
      'markup and SQL characters',
      { title: "a*b*c $5 and $10 <b>x</b> '; -- {{name}}" },
    ],
    [
      'an indented code block',
      { body: '    if (x < y) {\n\treturn "\\n";\n    }' },
    ],
    [
      'array syntax in familiar topics',
      { familiarWith: ['{a,b}', 'NULL', '"\\'] },
    ],
  ]) {
    it(`returns ${name} exactly as typed`, async () => {
      const { question } = await fetchThread(
        guide,
        await createQuestion(asker, content),
      );
      assertProperties(question, content);
    });
  }

  it('posts pasted text without its NUL and lone surrogate', async () => {
    const { title } = await createQuestion(asker, {
      title: 'What is\0 entropy\uD83D?',
    });
    assert.equal(title, 'What is entropy?');
  });

  it('stores decomposed Hangul composed', async () => {
    const title = '미분이 뭔가요 알려주세요';
    assertProperties(
      await createQuestion(asker, { title: title.normalize('NFD') }),
      { title },
    );
  });

  for (const [name, content, expectedFields] of [
    ['a title of 5 characters', { title: 'Why??' }, { title: 'too_short' }],
    [
      'a title of 121 emoji',
      { title: '😀'.repeat(121) },
      { title: 'too_long' },
    ],
    ['a title of 10 spaces', { title: ' '.repeat(10) }, { title: 'required' }],
    [
      'a body of line breaks',
      { body: '\r\n'.repeat(30) },
      { body: 'required' },
    ],
    [
      'a body of zero-width spaces',
      { body: '\u200B'.repeat(30) },
      { body: 'required' },
    ],
    ['an unknown subject', { subject: 'magic' }, { subject: 'invalid' }],
  ]) {
    it(`rejects ${name}`, async () => {
      assertFieldErrors(
        await asker.post('/questions', { ...VALID_QUESTION, ...content }),
        expectedFields,
      );
    });
  }
});

describe('PUT /questions/:id', () => {
  const title = 'What exactly is voltage?';
  let question;

  beforeEach(async () => {
    question = await createQuestion(asker, { familiarWith: ['baking'] });
  });

  function sendEdit() {
    return asker.put(`/questions/${question.id}`, { ...VALID_QUESTION, title });
  }

  it('replaces the content and clears what is left out', async () => {
    assertProperties(assertStatus(await sendEdit(), 200), {
      title,
      familiarWith: [],
    });
  });

  it('marks the question as edited', async () => {
    assert.ok((await sendEdit()).body.editedAt >= question.createdAt);
  });

  it('is allowed after 29 minutes', async () => {
    server.clock.advanceBy(29 * MINUTE_MS);
    assertStatus(await sendEdit(), 200);
  });

  it('is refused after 30 minutes', async () => {
    server.clock.advanceBy(30 * MINUTE_MS);
    assertError(await sendEdit(), 403, 'edit_window_closed');
  });

  it('is allowed after an AI reply', async () => {
    await createAiReply(server, question);
    assertStatus(await sendEdit(), 200);
  });

  it('is refused after a human reply', async () => {
    await createReply(guide, question);
    assertError(await sendEdit(), 403, 'edit_window_closed');
  });

  it('stays refused after that reply is deleted', async () => {
    await deleteReply(guide, await createReply(guide, question));
    assertError(await sendEdit(), 403, 'edit_window_closed');
  });
});

describe('DELETE /questions/:id', () => {
  it('removes a question that has no replies', async () => {
    const question = await createQuestion(asker);
    await deleteQuestion(asker, question);
    assertError(await asker.get(`/questions/${question.id}`), 404, 'not_found');
  });

  describe('with a reply', () => {
    let question, reply;

    beforeEach(async () => {
      question = await createQuestion(asker, { familiarWith: ['baking'] });
      reply = await createReply(guide, question);
      await deleteQuestion(asker, question);
    });

    it('leaves a placeholder without an author', async () => {
      assertProperties((await fetchThread(guide, question)).question, {
        status: 'deleted',
        author: null,
        title: '[deleted]',
        body: '[deleted]',
      });
    });

    it('erases the text from the database', async () => {
      const row = await server.database.queryRow(sql`
        SELECT title, body, familiar_with FROM questions WHERE id = ${question.id}`);
      assert.deepEqual(row, { title: '', body: '', familiar_with: [] });
    });

    it("removes it from the Feed and its author's list", async () => {
      for (const path of ['/questions', `/users/${asker.id}/questions`]) {
        assert.ok(!(await fetchIds(asker, path)).includes(question.id), path);
      }
    });

    it('keeps the reply as an answer', async () => {
      const { items } = await fetchBody(asker, `/users/${guide.id}/answers`);
      assertProperties(items[0], { id: reply.id, questionTitle: null });
    });

    it('accepts no new reply', async () => {
      assertError(
        await guide.post(`/questions/${question.id}/replies`, VALID_REPLY),
        403,
        'question_closed',
      );
    });

    it('accepts no edit', async () => {
      assertError(
        await asker.put(`/questions/${question.id}`, VALID_QUESTION),
        404,
        'not_found',
      );
    });

    it('removes the placeholder when the reply is deleted', async () => {
      await deleteReply(guide, reply);
      assertError(
        await guide.get(`/questions/${question.id}`),
        404,
        'not_found',
      );
    });

    it("shows the placeholder only to the reply's author once it is hidden", async () => {
      await applyModeration(moderator, 'hide', 'reply', reply);
      assertStatus(await guide.get(`/questions/${question.id}`), 200);
      assertStatus(await asker.get(`/questions/${question.id}`), 404);
    });
  });
});

describe('/questions/:id/follow', () => {
  let question, followPath;

  beforeEach(async () => {
    question = await createQuestion(asker);
    followPath = `/questions/${question.id}/follow`;
    assertStatus(await guide.put(followPath), 204);
  });

  async function isFollowing(member) {
    return (await fetchThread(member, question)).question.following;
  }

  it('shows the follow to the follower alone', async () => {
    assert.deepEqual(
      [await isFollowing(guide), await isFollowing(asker)],
      [true, false],
    );
  });

  it("is kept after another member's DELETE", async () => {
    assertStatus(await asker.delete(followPath), 204);
    assert.equal(await isFollowing(guide), true);
  });

  it('ends with one DELETE after a repeated PUT', async () => {
    assertStatus(await guide.put(followPath), 204);
    assertStatus(await guide.delete(followPath), 204);
    assert.equal(await isFollowing(guide), false);
  });
});

import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { DAY_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import {
  assertFieldErrors,
  assertProperties,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createLamp,
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
  VALID_REPLY,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import {
  createAiReply,
  deleteReply,
  fetchIds,
  fetchThread,
  getIds,
} from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);
const [asker, guide] = await createMembers(server, 2);

const ANALOGY = {
  analogyLead: 'water in a pipe',
  pairs: [{ idea: 'voltage', familiar: 'water pressure' }],
  analogyLimit: 'A cut wire does not leak.',
};

describe('replies', () => {
  let question, reply;

  beforeEach(async () => {
    question = await createQuestion(asker);
    reply = await createReply(guide, question, ANALOGY);
  });

  async function fetchReplies() {
    return (await fetchThread(asker, question)).replies;
  }

  function sendReply(content) {
    return asker.post(`/questions/${question.id}/replies`, {
      ...VALID_REPLY,
      ...content,
    });
  }

  it('keeps every part of an analogy card', async () => {
    assertProperties((await fetchReplies())[0], {
      ...VALID_REPLY,
      ...ANALOGY,
      isAi: false,
    });
  });

  it('removes a typed label from the lead', async () => {
    const { body } = await sendReply({ analogyLead: "It's like a seesaw" });
    assert.equal(body.analogyLead, 'a seesaw');
  });

  it('stores a pair without its NUL and lone surrogate', async () => {
    const { body } = await sendReply({
      pairs: [{ idea: 'a\0', familiar: '\uDE00b' }],
    });
    assert.deepEqual(body.pairs, [{ idea: 'a', familiar: 'b' }]);
  });

  it('names the empty side of a pair', async () => {
    assertFieldErrors(
      await sendReply({ pairs: [{ idea: 'a', familiar: ' ' }] }),
      { 'pairs.0.familiar': 'required' },
    );
  });

  it('stays in time order whatever the lamps and quotes', async () => {
    const litReply = await createReply(guide, question);
    await createLamp(asker, litReply);
    const childReply = await createReply(asker, question, {
      replyToId: reply.id,
    });
    assert.deepEqual(
      getIds(await fetchReplies()),
      getIds([reply, litReply, childReply]),
    );
  });

  it('quotes the reply that it answers', async () => {
    const { replyTo } = await createReply(asker, question, {
      replyToId: reply.id,
    });
    assertProperties(replyTo, {
      id: reply.id,
      author: reply.author,
      excerpt: VALID_REPLY.body,
    });
  });

  it('quotes an AI reply without an author', async () => {
    const aiReply = await createAiReply(server, question);
    const { replyTo } = await createReply(asker, question, {
      replyToId: aiReply.id,
    });
    assertProperties(replyTo, { isAi: true, author: null });
  });

  it('cannot answer a reply of another thread', async () => {
    const otherReply = await createReply(guide, await createQuestion(asker));
    assertFieldErrors(await sendReply({ replyToId: otherReply.id }), {
      replyToId: 'unavailable',
    });
  });

  it('cannot answer a deleted reply', async () => {
    await deleteReply(guide, reply);
    assertFieldErrors(await sendReply({ replyToId: reply.id }), {
      replyToId: 'unavailable',
    });
  });

  it("is no answer on the member's own question", async () => {
    await createReply(asker, question);
    assert.equal((await fetchBody(asker, '/me')).answerCount, 0);
    assert.deepEqual(await fetchIds(asker, `/users/${asker.id}/answers`), []);
  });

  it('can be edited at any time, and is then marked', async () => {
    server.clock.advanceBy(7 * DAY_MS);
    const { editedAt } = assertStatus(
      await guide.put(`/replies/${reply.id}`, VALID_REPLY),
      200,
    );
    assert.ok(editedAt > reply.createdAt);
  });

  it('loses the parts that an edit leaves out', async () => {
    const { body } = await guide.put(`/replies/${reply.id}`, VALID_REPLY);
    assertProperties(body, {
      analogyLead: null,
      pairs: [],
      analogyLimit: null,
    });
  });

  it('is gone after deletion if nothing answers it', async () => {
    await deleteReply(guide, reply);
    const thread = await fetchThread(guide, question);
    assertProperties(thread, { replies: [], leads: [] });
    assert.equal(thread.question.replyCount, 0);
  });

  it('leaves an empty placeholder after deletion if a reply answers it', async () => {
    await createReply(asker, question, { replyToId: reply.id });
    await deleteReply(guide, reply);
    const [placeholder, { replyTo }] = await fetchReplies();
    assertProperties(placeholder, {
      status: 'deleted',
      author: null,
      body: '[deleted]',
      isAi: false,
    });
    assertProperties(replyTo, {
      status: 'deleted',
      author: null,
      excerpt: null,
    });
  });

  it('is erased from the database by deletion', async () => {
    await deleteReply(guide, reply);
    const row = await server.database.queryRow(
      sql`SELECT * FROM replies WHERE id = ${reply.id}`,
    );
    assertProperties(row, {
      body: '',
      analogy_lead: null,
      pairs: [],
      analogy_limit: null,
    });
  });
});

describe('a thread of 135 replies', () => {
  let question, replyIds;

  before(async () => {
    question = await createQuestion(asker);
    replyIds = getIds(
      await server.database.queryRows(sql`
      INSERT INTO replies (question_id, author_id, analogy_lead, body, created_at)
      SELECT ${question.id}, ${guide.id}, 'lead ' || position, 'body', ${server.clock.now()}
      FROM generate_series(1, 135) AS position
      RETURNING id`),
    );
  });

  function fetchThrough(replyId) {
    return fetchBody(asker, `/questions/${question.id}?through=${replyId}`);
  }

  it('opens with the first 50', async () => {
    assert.deepEqual(
      getIds((await fetchThread(asker, question)).replies),
      replyIds.slice(0, 50),
    );
  });

  it('lists the first 20 leads in time order', async () => {
    assert.deepEqual(
      (await fetchThread(asker, question)).leads,
      replyIds.slice(0, 20).map((replyId, index) => ({
        replyId,
        lead: `lead ${index + 1}`,
        isAi: false,
      })),
    );
  });

  it('reads through the 130th reply', async () => {
    assert.deepEqual(
      getIds((await fetchThrough(replyIds[129])).replies),
      replyIds.slice(0, 130),
    );
  });

  it('continues from the cursor after ?through=', async () => {
    const { nextCursor } = await fetchThrough(replyIds[129]);
    assert.deepEqual(
      await fetchIds(
        asker,
        `/questions/${question.id}/replies?cursor=${nextCursor}`,
      ),
      replyIds.slice(130),
    );
  });

  it('opens with the first 50 if ?through= names no reply of the thread', async () => {
    assert.equal((await fetchThrough('999999')).replies.length, 50);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertError,
  assertFieldErrors,
  assertProperties,
  assertStatus,
} from '../../support/assertions.js';
import {
  createReply,
  fetchBody,
  VALID_REPLY,
} from '../../support/factories.js';
import {
  createThread,
  deleteQuestion,
  deleteReply,
  fetchThread,
} from '../../support/threads.js';
import { buildExpectedMember } from '../support/expectedMember.js';

const ANALOGY_PARTS = {
  analogyLead: 'a water slide',
  pairs: [{ idea: 'voltage', familiar: 'height' }],
  analogyLimit: 'A wire is full before the flow starts.',
};

function sendReply(member, question, overrides) {
  return member.post(`/questions/${question.id}/replies`, {
    ...VALID_REPLY,
    ...overrides,
  });
}

export function defineReplyTests(server) {
  test('a new reply has its analogy parts and no lamps', async () => {
    const { guide, question } = await createThread(server);

    assertProperties(await createReply(guide, question, ANALOGY_PARTS), {
      ...VALID_REPLY,
      ...ANALOGY_PARTS,
      questionId: question.id,
      author: buildExpectedMember(guide),
      isAi: false,
      invitation: null,
      replyTo: null,
      lampCount: 0,
      lampVersion: 0,
      lit: false,
      status: 'visible',
      editedAt: null,
    });
  });

  test('a thread lists and counts its replies in time order', async () => {
    const { reader, question, reply } = await createThread(server);
    const analogy = await createReply(reader, question, ANALOGY_PARTS);

    assert.deepEqual(await fetchThread(reader, question), {
      question: {
        ...question,
        replyCount: 2,
        humanReplyCount: 2,
        hasReceivedHumanReply: true,
      },
      replies: [reply, analogy],
      nextCursor: null,
      leads: [{ replyId: analogy.id, lead: 'a water slide', isAi: false }],
    });
  });

  test('a reply to a reply quotes it', async () => {
    const { asker, question, reply } = await createThread(server);

    const { replyTo } = await createReply(asker, question, {
      replyToId: reply.id,
    });

    assert.deepEqual(replyTo, {
      id: reply.id,
      author: reply.author,
      isAi: false,
      status: 'visible',
      excerpt: reply.body,
    });
  });

  test('a reply notifies the asker and the quoted author, but not its writer', async () => {
    const { asker, guide, reader, question, reply } =
      await createThread(server);

    await createReply(reader, question, { replyToId: reply.id });

    assertProperties(await fetchBody(asker, '/notifications'), { unread: 2 });
    assertProperties(await fetchBody(guide, '/notifications'), { unread: 1 });
    assertProperties(await fetchBody(reader, '/notifications'), { unread: 0 });
  });

  test('a short body is refused', async () => {
    const { guide, question } = await createThread(server);

    assertFieldErrors(await sendReply(guide, question, { body: 'A hose' }), {
      body: 'too_short',
    });
  });

  test('an unknown replyToId is refused', async () => {
    const { guide, question } = await createThread(server);

    assertFieldErrors(
      await sendReply(guide, question, { replyToId: '999999' }),
      { replyToId: 'unavailable' },
    );
  });

  test('a deleted question accepts no reply', async () => {
    const { asker, guide, question } = await createThread(server);
    await deleteQuestion(asker, question);

    assertError(await sendReply(guide, question), 403, 'question_closed');
  });

  test('an edit replaces the content', async () => {
    const { guide, reply } = await createThread(server);
    const content = { ...ANALOGY_PARTS, body: 'The height is the voltage.' };

    const editedReply = assertStatus(
      await guide.put(`/replies/${reply.id}`, content),
      200,
    );

    assertProperties(editedReply, content);
    assert.notEqual(editedReply.editedAt, null);
  });

  test('only its author changes a reply', async () => {
    const { reader, reply } = await createThread(server);

    assertError(
      await reader.put(`/replies/${reply.id}`, VALID_REPLY),
      403,
      'forbidden',
    );
    assertError(await reader.delete(`/replies/${reply.id}`), 403, 'forbidden');
  });

  test('a deleted reply leaves its thread', async () => {
    const { guide, question, reply } = await createThread(server);

    await deleteReply(guide, reply);

    assertProperties(await fetchThread(guide, question), {
      question: { ...question, hasReceivedHumanReply: true },
      replies: [],
    });
  });

  test('a deleted reply that is quoted becomes a placeholder', async () => {
    const { asker, guide, question, reply } = await createThread(server);
    await createReply(asker, question, { replyToId: reply.id });

    await deleteReply(guide, reply);

    const { replies } = await fetchThread(asker, question);
    assertProperties(replies[0], {
      status: 'deleted',
      author: null,
      body: '[deleted]',
    });
    assertProperties(replies[1].replyTo, {
      status: 'deleted',
      author: null,
      excerpt: null,
    });
  });
}

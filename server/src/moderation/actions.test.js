import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { deleteAccount } from '../../../test/support/accounts.js';
import { assertError, assertStatus } from '../../../test/support/assertions.js';
import {
  createLamp,
  createMember,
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
  createReport,
  createReports,
  findQueueItem,
} from '../../../test/support/moderation.js';
import { connectMember } from '../../../test/support/socketClient.js';
import { startTestServer } from '../../../test/support/testServer.js';
import {
  deleteQuestion,
  deleteReply,
  fetchIds,
} from '../../../test/support/threads.js';
import { queueItemResponse } from './responses.js';

const server = await startTestServer();
after(server.stop);

const moderator = await createModerator(server);
const [asker, reader, ...reporters] = await createMembers(server, 5);
let guide, question, reply, questionPath;

beforeEach(async () => {
  guide = await createMember(server);
  question = await createQuestion(asker);
  reply = await createReply(guide, question);
  questionPath = `/questions/${question.id}`;
});

async function fetchReplyStatuses(viewer) {
  const { replies } = await fetchBody(viewer, questionPath);
  return replies.map(({ status }) => status);
}

async function fetchQueueStates(targetType, target) {
  const states = [];
  for (const state of ['open', 'hidden']) {
    if (await findQueueItem(moderator, state, targetType, target)) {
      states.push(state);
    }
  }
  return states;
}

describe('Hide', () => {
  it('moves a reported item from Open to Hidden', async () => {
    await createReport(reader, 'reply', reply);
    await applyModeration(moderator, 'hide', 'reply', reply);
    assert.deepEqual(await fetchQueueStates('reply', reply), ['hidden']);
  });

  it('shows a reply only to its author and moderators', async () => {
    await applyModeration(moderator, 'hide', 'reply', reply);
    assert.deepEqual(await fetchReplyStatuses(guide), ['hidden']);
    assert.deepEqual(await fetchReplyStatuses(moderator), ['hidden']);
    assert.deepEqual(await fetchReplyStatuses(asker), []);
  });

  it('shows a question only to its author and moderators', async () => {
    await applyModeration(moderator, 'hide', 'question', question);
    for (const viewer of [asker, moderator]) {
      const thread = await fetchBody(viewer, questionPath);
      assert.equal(thread.question.status, 'hidden');
    }
    assertStatus(await guide.get(questionPath), 404);
  });

  it('prevents edits', async () => {
    await applyModeration(moderator, 'hide', 'reply', reply);
    assertError(
      await guide.put(`/replies/${reply.id}`, VALID_REPLY),
      403,
      'content_hidden',
    );
    await applyModeration(moderator, 'hide', 'question', question);
    assertError(
      await asker.put(questionPath, VALID_QUESTION),
      403,
      'content_hidden',
    );
  });

  it('prevents edits of the replies under a hidden question', async () => {
    const askerReply = await createReply(asker, question);
    await applyModeration(moderator, 'hide', 'question', question);
    assertError(
      await asker.put(`/replies/${askerReply.id}`, VALID_REPLY),
      403,
      'content_hidden',
    );
  });

  it("keeps a question in its author's own list", async () => {
    await applyModeration(moderator, 'hide', 'question', question);
    const [newestId] = await fetchIds(asker, `/users/${asker.id}/questions`);
    assert.equal(newestId, question.id);
  });

  it("prevents replies, even from the question's author", async () => {
    await applyModeration(moderator, 'hide', 'question', question);
    assertError(
      await asker.post(`${questionPath}/replies`, VALID_REPLY),
      403,
      'question_closed',
    );
  });

  it('prevents lamps under a hidden question', async () => {
    await applyModeration(moderator, 'hide', 'question', question);
    assertStatus(await asker.post(`/replies/${reply.id}/lamp`), 403);
  });

  it("omits a reply's author from its quotes", async () => {
    await createReply(reader, question, { replyToId: reply.id });
    await applyModeration(moderator, 'hide', 'reply', reply);
    const { replies } = await fetchBody(reader, questionPath);
    assert.equal(replies[0].replyTo.author, null);
  });

  it('prevents lamps, even from a moderator', async () => {
    await applyModeration(moderator, 'hide', 'reply', reply);
    assertError(
      await moderator.post(`/replies/${reply.id}/lamp`),
      403,
      'content_hidden',
    );
  });

  it("notifies the thread's subscribers", async () => {
    const socket = await connectMember(reader, question);
    await applyModeration(moderator, 'hide', 'reply', reply);
    const { questionId } = await socket.waitForMessage('thread.changed');
    assert.equal(questionId, question.id);
  });
});

describe('Dismiss and Restore', () => {
  for (const action of ['dismiss', 'restore']) {
    it(`${action} shows an auto-hidden item and closes its reports`, async () => {
      await createReports(reporters, 'reply', reply);
      await applyModeration(moderator, action, 'reply', reply);
      assert.deepEqual(await fetchReplyStatuses(reader), ['visible']);
      assert.deepEqual(await fetchQueueStates('reply', reply), []);
    });
  }

  it('keep earlier reporters from reopening the item', async () => {
    await createReports(reporters, 'reply', reply);
    await applyModeration(moderator, 'hide', 'reply', reply);
    await applyModeration(moderator, 'restore', 'reply', reply);
    await createReports(reporters, 'reply', reply);
    assert.deepEqual(await fetchQueueStates('reply', reply), []);
  });

  it('return every counter to its value before repeated actions', async () => {
    await createLamp(asker, reply);
    const paths = [questionPath, `/users/${asker.id}`, `/users/${guide.id}`];
    const fetchBodies = () =>
      Promise.all(paths.map(path => fetchBody(reader, path)));
    const expectedBodies = await fetchBodies();
    for (const action of ['hide', 'hide', 'restore', 'dismiss']) {
      await applyModeration(moderator, action, 'question', question);
      await applyModeration(moderator, action, 'reply', reply);
    }
    assert.deepEqual(await fetchBodies(), expectedBodies);
  });

  it('show the only reply of a deleted question again', async () => {
    await applyModeration(moderator, 'hide', 'reply', reply);
    await deleteQuestion(asker, question);
    await applyModeration(moderator, 'restore', 'reply', reply);
    assert.deepEqual(await fetchReplyStatuses(reader), ['visible']);
  });
});

describe('suspension', () => {
  beforeEach(() => applyModeration(moderator, 'hide', 'user', guide));

  it('allows reading but not writing', async () => {
    assertStatus(await guide.get(questionPath), 200);
    assertError(
      await guide.post('/questions', VALID_QUESTION),
      403,
      'suspended',
    );
  });

  it("allows deleting the member's own posts", async () => {
    assertStatus(await guide.delete(`/replies/${reply.id}`), 204);
  });

  it('rejects a change of nickname', async () => {
    const response = await guide.patch('/me', { nickname: 'Renamed' });
    assertError(response, 403, 'suspended');
  });

  it('allows a change of interests under the same nickname', async () => {
    const profile = { nickname: guide.nickname, interests: ['math'] };
    assertStatus(await guide.patch('/me', profile), 200);
  });

  it('ends with Restore', async () => {
    await applyModeration(moderator, 'restore', 'user', guide);
    assertStatus(await guide.post('/questions', VALID_QUESTION), 201);
  });

  it("is rejected for the moderator's own account", async () => {
    assertError(
      await moderator.post(`/moderation/user/${moderator.id}/hide`),
      403,
      'forbidden',
    );
  });
});

describe('the queue', () => {
  it('pages through every target type, newest first', async () => {
    await createReport(reader, 'question', question);
    await createReport(reader, 'reply', reply);
    await createReport(reader, 'user', guide);
    const firstPage = await fetchBody(moderator, '/moderation/queue?limit=2');
    const nextPage = await fetchBody(
      moderator,
      `/moderation/queue?limit=1&cursor=${firstPage.nextCursor}`,
    );
    const items = queueItemResponse
      .array()
      .parse([...firstPage.items, ...nextPage.items]);
    assert.deepEqual(
      items.map(item => [item.targetType, item.content.id]),
      [
        ['user', guide.id],
        ['reply', reply.id],
        ['question', question.id],
      ],
    );
  });

  it('fills a page without deleted posts and members', async () => {
    const remainingQuestion = await createQuestion(asker);
    await createReport(reader, 'question', remainingQuestion);
    await createReport(reader, 'question', question);
    await createReport(reader, 'reply', reply);
    await createReport(reader, 'user', guide);
    await deleteReply(guide, reply);
    await deleteQuestion(asker, question);
    await deleteAccount(guide);
    const { items } = await fetchBody(moderator, '/moderation/queue?limit=1');
    assert.deepEqual(
      items.map(item => [item.targetType, item.targetId]),
      [['question', remainingQuestion.id]],
    );
  });

  it('drops a suspended member who deletes their account', async () => {
    await applyModeration(moderator, 'hide', 'user', guide);
    await deleteAccount(guide);
    assert.deepEqual(await fetchQueueStates('user', guide), []);
  });

  it("keeps a former member's report", async () => {
    await createReport(guide, 'question', question);
    await deleteAccount(guide);
    const { reports } = await findQueueItem(
      moderator,
      'open',
      'question',
      question,
    );
    assert.equal(reports[0].reporter.nickname, 'Former member');
  });
});

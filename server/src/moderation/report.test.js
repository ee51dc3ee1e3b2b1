import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import {
  assertError,
  assertFieldErrors,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createMembers,
  createQuestion,
  createReply,
  fetchBody,
} from '../../../test/support/factories.js';
import {
  applyModeration,
  createModerator,
  createReport,
  createReports,
  findQueueItem,
  sendReport,
} from '../../../test/support/moderation.js';
import { startTestServer } from '../../../test/support/testServer.js';
import {
  createAiReply,
  deleteQuestion,
} from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);

const moderator = await createModerator(server);
const [author, reader, ...reporters] = await createMembers(server, 5);
let question, questionPath;

beforeEach(async () => {
  question = await createQuestion(author);
  questionPath = `/questions/${question.id}`;
});

describe('reporting', () => {
  it('adds the content and the reason to the Open list', async () => {
    await createReport(reader, 'question', question, 'An advert \r\n');
    const { content, reports } = await findQueueItem(
      moderator,
      'open',
      'question',
      question,
    );
    assert.equal(content.body, question.body);
    assert.deepEqual(
      reports.map(report => [report.reporter.id, report.reason]),
      [[reader.id, 'An advert']],
    );
  });

  it('changes nothing on a repeat', async () => {
    await createReport(reader, 'question', question, 'First reason');
    const expectedItem = await findQueueItem(
      moderator,
      'open',
      'question',
      question,
    );
    await createReports([reader, reader, reader], 'question', question);
    assert.deepEqual(
      await findQueueItem(moderator, 'open', 'question', question),
      expectedItem,
    );
  });

  it('requires a reason', async () => {
    assertFieldErrors(await sendReport(reader, 'question', question, ' \n'), {
      reason: 'required',
    });
  });

  it('returns 404 for an unknown or malformed id', async () => {
    for (const targetType of ['question', 'reply', 'user']) {
      for (const id of ['999999', 'abc', '9'.repeat(30)]) {
        assertError(
          await sendReport(reader, targetType, { id }),
          404,
          'not_found',
        );
      }
    }
  });

  it('returns 404 for a thread that is hidden from the reporter', async () => {
    const reply = await createReply(author, question);
    await applyModeration(moderator, 'hide', 'question', question);
    assertStatus(await sendReport(reader, 'question', question), 404);
    assertStatus(await sendReport(reader, 'reply', reply), 404);
  });

  it('returns 404 for the placeholder of a deleted question', async () => {
    await createReply(reader, question);
    await deleteQuestion(author, question);
    assertStatus(await sendReport(reader, 'question', question), 404);
  });

  it('leaves a suspended member in the Hidden list', async () => {
    const [member] = await createMembers(server, 1);
    await applyModeration(moderator, 'hide', 'user', member);
    await createReport(reader, 'user', member);
    const { reportCount } = await findQueueItem(
      moderator,
      'hidden',
      'user',
      member,
    );
    assert.equal(reportCount, 1);
  });
});

describe('auto-hide', () => {
  it("hides a question at the third member's report", async () => {
    await createReports(reporters.slice(0, 2), 'question', question);
    assertStatus(await reader.get(questionPath), 200);
    await createReport(reporters[2], 'question', question);
    assertStatus(await reader.get(questionPath), 404);
  });

  it('hides each reply once under concurrent reports', async () => {
    const [keptReply, ...reportedReplies] = await Promise.all(
      Array.from({ length: 6 }, () => createReply(author, question)),
    );
    await Promise.all(
      reportedReplies.map(reply => createReports(reporters, 'reply', reply)),
    );
    const thread = await fetchBody(reader, questionPath);
    assert.deepEqual(thread.replies, [keptReply]);
    assert.equal(thread.question.replyCount, 1);
  });

  it("hides the AI guide's reply", async () => {
    const reply = await createAiReply(server, question);
    await createReports(reporters, 'reply', reply);
    const { content } = await findQueueItem(moderator, 'open', 'reply', reply);
    assert.deepEqual([content.isAi, content.status], [true, 'hidden']);
  });

  it('keeps the item in the Open list', async () => {
    await createReports(reporters, 'question', question);
    const { content } = await findQueueItem(
      moderator,
      'open',
      'question',
      question,
    );
    assert.equal(content.status, 'hidden');
    assert.equal(
      await findQueueItem(moderator, 'hidden', 'question', question),
      undefined,
    );
  });

  it('never suspends a member', async () => {
    await createReports(reporters, 'user', author);
    assert.equal((await fetchBody(author, '/me')).isSuspended, false);
  });

  it('ignores members whose reports were dismissed', async () => {
    await createReports(reporters, 'question', question);
    await applyModeration(moderator, 'dismiss', 'question', question);
    await createReports([...reporters, reader], 'question', question);
    const { content, reportCount } = await findQueueItem(
      moderator,
      'open',
      'question',
      question,
    );
    assert.deepEqual([content.status, reportCount], ['open', 1]);
  });
});

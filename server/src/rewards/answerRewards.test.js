import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { assertStatus } from '../../../test/support/assertions.js';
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
import { deleteReply } from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);

let moderator, guide, question;

beforeEach(async () => {
  // 1 March 2027 is a Monday.
  server.clock.setTime('2027-03-01T00:00+09:00');
  moderator = await createModerator(server);
  guide = await createMember(server, { timezone: 'Asia/Seoul' });
  question = await createQuestion(moderator);
});

function answerAt(isoTime, targetQuestion = question) {
  server.clock.setTime(isoTime);
  return createReply(guide, targetQuestion);
}

/** Answers at 08:00 in Seoul, which is still the previous day in UTC. */
async function answerOnMarchDays(dayNumbers, targetQuestion) {
  const replies = [];
  for (const dayNumber of dayNumbers) {
    const date = `2027-03-${String(dayNumber).padStart(2, '0')}`;
    replies.push(await answerAt(`${date}T08:00+09:00`, targetQuestion));
  }
  return replies;
}

async function fetchAmounts(reason) {
  const { items } = await fetchBody(guide, '/me/lumens');
  return items
    .filter(entry => entry.reason === reason)
    .map(entry => entry.amount);
}

async function fetchBalance() {
  return (await fetchBody(guide, '/me')).lumens;
}

async function setTimezone(timezone) {
  assertStatus(await guide.patch('/me', { timezone }), 200);
}

describe('the daily reward', () => {
  it('pays 10 lumens for the first answer of a day only', async () => {
    await answerAt('2027-03-01T00:01+09:00');
    await answerAt('2027-03-01T23:58+09:00');
    assert.deepEqual(await fetchAmounts('daily_first_answer'), [10]);
  });

  it("is due again after midnight in the member's zone", async () => {
    await answerAt('2027-03-01T23:58+09:00');
    await answerAt('2027-03-02T00:00+09:00');
    assert.equal(await fetchBalance(), 20);
  });

  it("is not paid for a reply on the member's own question", async () => {
    await createReply(guide, await createQuestion(guide));
    assert.equal(await fetchBalance(), 0);
  });

  it('is paid once if the answer is deleted and posted again', async () => {
    const reply = await createReply(guide, question);
    await deleteReply(guide, reply);
    await createReply(guide, question);
    assert.equal(await fetchBalance(), 10);
  });

  it('is paid once for concurrent answers', async () => {
    const questions = await Promise.all(
      Array.from({ length: 8 }, () => createQuestion(moderator)),
    );
    await Promise.all(questions.map(target => createReply(guide, target)));
    assert.equal(await fetchBalance(), 10);
  });

  it('is not repeated in a zone where the date differs', async () => {
    await answerAt('2027-03-02T01:00+09:00');
    await setTimezone('America/Los_Angeles');
    await answerAt('2027-03-02T01:05+09:00');
    assert.equal(await fetchBalance(), 10);
  });

  it('is not repeated when the paid date begins again in another zone', async () => {
    await answerAt('2027-03-02T01:00+09:00');
    await setTimezone('America/Los_Angeles');
    await answerAt('2027-03-02T01:00-08:00');
    assert.equal(await fetchBalance(), 10);
  });

  it('is not paid for a lamp', async () => {
    const [reply] = await answerOnMarchDays([1]);
    server.clock.setTime('2027-03-02T12:00+09:00');
    await createLamp(moderator, reply);
    assert.equal(await fetchBalance(), 10);
  });
});

describe('the weekly streak', () => {
  it('pays 30 lumens on the fifth day with an answer', async () => {
    await answerOnMarchDays([1, 2, 4, 6, 6]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), []);
    await answerOnMarchDays([7]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), [30]);
  });

  it('is paid once in each week', async () => {
    await answerOnMarchDays([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), [30, 30]);
  });

  it('does not count days of the previous week', async () => {
    await answerOnMarchDays([7, 9, 10, 11, 12]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), []);
  });

  it('does not count a day whose answer was deleted', async () => {
    const [reply] = await answerOnMarchDays([1, 2, 3, 4]);
    await deleteReply(guide, reply);
    await answerOnMarchDays([5]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), []);
  });

  it("does not count a reply on the member's own question", async () => {
    const ownQuestion = await createQuestion(guide);
    await createReply(guide, ownQuestion);
    await answerOnMarchDays([2, 3, 4, 5]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), []);
  });

  it('counts a reply under a hidden question only once it is restored', async () => {
    const hiddenQuestion = await createQuestion(moderator);
    await createReply(guide, hiddenQuestion);
    await applyModeration(moderator, 'hide', 'question', hiddenQuestion);
    await answerOnMarchDays([2, 3, 4, 5]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), []);
    await applyModeration(moderator, 'restore', 'question', hiddenQuestion);
    await answerOnMarchDays([5]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), [30]);
  });

  it('is not repeated after a change of zone', async () => {
    await answerOnMarchDays([2, 3, 4, 5, 6]);
    await setTimezone('America/Los_Angeles');
    await answerOnMarchDays([7, 8]);
    assert.deepEqual(await fetchAmounts('weekly_streak'), [30]);
  });
});

describe('the ledger', () => {
  it('is paged newest first', async () => {
    await answerOnMarchDays([1, 2, 3]);
    const firstPage = await fetchBody(guide, '/me/lumens?limit=2');
    const lastPage = await fetchBody(
      guide,
      `/me/lumens?cursor=${firstPage.nextCursor}`,
    );
    assert.deepEqual(
      [...firstPage.items, ...lastPage.items].map(entry =>
        entry.createdAt.slice(0, 10),
      ),
      ['2027-03-02', '2027-03-01', '2027-02-28'],
    );
  });

  it("holds only the viewer's entries", async () => {
    await createReply(guide, question);
    assert.deepEqual((await fetchBody(moderator, '/me/lumens')).items, []);
  });
});

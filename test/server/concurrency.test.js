import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import fc from 'fast-check';
import {
  createLamp,
  createMembers,
  createQuestion,
  createReply,
  VALID_QUESTION,
  VALID_REPLY,
} from '../support/factories.js';
import { assertCountersMatchRows } from '../support/invariants.js';
import { createModerator, sendReport } from '../support/moderation.js';
import { startTestServer } from '../support/testServer.js';

const MEMBER_COUNT = 5;

const server = await startTestServer({
  environment: { DATABASE_POOL_SIZE: '8' },
});
after(server.stop);
const moderator = await createModerator(server);

/** Each takes a member and a target of `{ question, asker, reply, author }`. */
const ACTIONS = {
  lightLamp: (member, { reply }) => member.post(`/replies/${reply.id}/lamp`),
  unlightLamp: (member, { reply }) =>
    member.delete(`/replies/${reply.id}/lamp`),
  postReply: (member, { question, reply }) =>
    member.post(
      `/questions/${question.id}/replies`,
      { ...VALID_REPLY, replyToId: reply.id },
      { 'Idempotency-Key': reply.id },
    ),
  editReply: (member, { reply, author }) =>
    author.put(`/replies/${reply.id}`, VALID_REPLY),
  deleteReply: (member, { reply, author }) =>
    author.delete(`/replies/${reply.id}`),
  reportReply: (member, { reply }) => sendReport(member, 'reply', reply),
  hideReply: (member, { reply }) =>
    moderator.post(`/moderation/reply/${reply.id}/hide`),
  restoreReply: (member, { reply }) =>
    moderator.post(`/moderation/reply/${reply.id}/restore`),
  askQuestion: member => member.post('/questions', VALID_QUESTION),
  followQuestion: (member, { question }) =>
    member.put(`/questions/${question.id}/follow`),
  deleteQuestion: (member, { question, asker }) =>
    asker.delete(`/questions/${question.id}`),
  hideQuestion: (member, { question }) =>
    moderator.post(`/moderation/question/${question.id}/hide`),
  restoreQuestion: (member, { question }) =>
    moderator.post(`/moderation/question/${question.id}/restore`),
  updateProfile: member =>
    member.patch('/me', { nickname: member.nickname, interests: ['math'] }),
  readNotifications: member => member.post('/notifications/read'),
  deleteAccount: member => member.delete('/me', { nickname: member.nickname }),
  eraseAccount: member =>
    member.delete('/me', { nickname: member.nickname, eraseContent: true }),
};

const WEIGHT_BY_ACTION = {
  lightLamp: 16,
  unlightLamp: 10,
  postReply: 8,
  deleteReply: 3,
  hideReply: 3,
  restoreReply: 3,
  hideQuestion: 2,
  restoreQuestion: 5,
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.keys(ACTIONS).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHT_BY_ACTION[name] ?? 1,
    })),
  ),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  targetIndex: fc.nat(),
});

/** Creates two threads with the same three authors, in opposite orders. */
async function createTargets(members) {
  const targets = [];
  const authors = members.slice(0, 3);
  for (const threadAuthors of [authors, authors.toReversed()]) {
    const asker = threadAuthors[0];
    const question = await createQuestion(asker);
    for (const author of threadAuthors) {
      const reply = await createReply(author, question);
      await createLamp(members.at(-1), reply);
      targets.push({ question, asker, reply, author });
    }
  }
  return targets;
}

it('keeps every counter equal to its rows under concurrent writes, with no deadlock', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 80,
    maxLength: 80,
  });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const members = await createMembers(server, MEMBER_COUNT);
    const targets = await createTargets(members);
    const responses = await Promise.all(
      steps.map(({ actionName, memberIndex, targetIndex }) =>
        ACTIONS[actionName](
          members[memberIndex],
          targets[targetIndex % targets.length],
        ),
      ),
    );
    // PostgreSQL ends a deadlock with an error, which becomes a 500.
    assert.deepEqual(
      steps.filter((step, index) => responses[index].status >= 500),
      [],
    );
    await assertCountersMatchRows(server.settings.DATABASE_URL);
  });
  await fc.assert(property, {
    seed: 1,
    numRuns: 6,
    unbiased: true,
    endOnFailure: true,
  });
});

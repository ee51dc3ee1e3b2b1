import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { FORMER_MEMBER, SOCKET_CLOSE_CODES } from '@lamplike/rules';
import { deleteAccount, sendLogin } from '../../../../test/support/accounts.js';
import {
  assertFieldErrors,
  assertProperties,
  assertStatus,
} from '../../../../test/support/assertions.js';
import {
  findColumnsReferencingMember,
  findTablesContaining,
} from '../../../../test/support/databaseSearch.js';
import {
  createAccount,
  createLamp,
  createMember,
  createQuestion,
  createReply,
  fetchBody,
  VALID_QUESTION,
} from '../../../../test/support/factories.js';
import { startInbox } from '../../../../test/support/inbox.js';
import { assertCountersMatchRows } from '../../../../test/support/invariants.js';
import {
  applyModeration,
  createModerator,
  createReport,
  findQueueItem,
} from '../../../../test/support/moderation.js';
import { createPhoto } from '../../../../test/support/photos.js';
import { connectMember } from '../../../../test/support/socketClient.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { createThread, fetchThread } from '../../../../test/support/threads.js';
import { parsePhotoId } from '../../photos/photoUrl.js';

const inbox = await startInbox();
const server = await startTestServer({ mailer: inbox.mailer });
after(server.stop);
after(inbox.stop);

const moderator = await createModerator(server);
let asker, guide, reader, question, reply;

beforeEach(async () => {
  ({ asker, guide, reader, question, reply } = await createThread(server));
});

describe('account deletion', () => {
  it('keeps the account unless the nickname matches', async () => {
    assertFieldErrors(await guide.delete('/me'), { nickname: 'required' });
    assertFieldErrors(await guide.delete('/me', { nickname: asker.nickname }), {
      nickname: 'incorrect',
    });
    assertStatus(await guide.get('/me'), 200);
  });

  it('accepts the nickname as a phone keyboard capitalizes and pads it', async () => {
    const member = await createMember(server, { nickname: 'mina' });
    assertStatus(await member.delete('/me', { nickname: 'Mina ' }), 204);
  });

  it('needs no nickname before onboarding', async () => {
    const account = await createAccount(server);
    assertStatus(await account.delete('/me'), 204);
    assertStatus(await sendLogin(server, account.email), 401);
  });

  it('ends the sessions and their sockets', async () => {
    const socket = await connectMember(guide);
    await deleteAccount(guide);
    assertStatus(await guide.get('/me'), 401);
    assert.equal(
      await socket.waitForClose(),
      SOCKET_CLOSE_CODES.unauthenticated,
    );
  });

  it('removes the public profile', async () => {
    await deleteAccount(guide);
    assertStatus(await reader.get(`/users/${guide.id}`), 404);
  });

  it('releases the nickname and the address', async () => {
    await deleteAccount(guide);
    const newMember = await createMember(server, {
      email: guide.email,
      nickname: guide.nickname,
    });
    assert.notEqual(newMember.id, guide.id);
  });

  it('keeps an answer, by "Former member"', async () => {
    await deleteAccount(guide);
    const [{ author, body }] = (await fetchThread(reader, question)).replies;
    assert.deepEqual(
      { author, body },
      { author: FORMER_MEMBER, body: reply.body },
    );
  });

  it('keeps the lamps that the member gave counted', async () => {
    await createLamp(asker, reply);
    await deleteAccount(asker);
    assert.equal((await fetchThread(reader, question)).replies[0].lampCount, 1);
    assert.equal((await fetchBody(guide, '/me')).lampsReceived, 1);
  });

  it("sends thread.changed to the subscribers of the member's threads", async () => {
    const socket = await connectMember(reader, question);
    await deleteAccount(guide);
    assert.equal(
      (await socket.waitForMessage('thread.changed')).questionId,
      question.id,
    );
  });

  it('removes a suspended member from the moderation queue', async () => {
    await createReport(reader, 'user', guide);
    await applyModeration(moderator, 'hide', 'user', guide);
    await deleteAccount(guide);
    assert.equal(
      await findQueueItem(moderator, 'hidden', 'user', guide),
      undefined,
    );
  });
});

describe('account deletion with eraseContent', () => {
  it("keeps other members' replies under the erased question", async () => {
    await deleteAccount(asker, { eraseContent: true });
    const thread = await fetchThread(reader, question);
    assert.deepEqual(
      [thread.question.body, thread.replies[0].body],
      ['[deleted]', reply.body],
    );
  });

  it('erases visible and hidden text from every table', async () => {
    const body = 'A sentence about a xylophone.';
    await createQuestion(guide, { body });
    await createReply(guide, question, { body });
    await applyModeration(
      moderator,
      'hide',
      'question',
      await createQuestion(guide, { body }),
    );
    await applyModeration(moderator, 'hide', 'question', question);
    await deleteAccount(guide, { eraseContent: true });
    assert.deepEqual(await findTablesContaining(server, ['xylophone']), []);
  });

  it('keeps every counter equal to its rows', async () => {
    await createLamp(asker, reply);
    const hiddenQuestion = await createQuestion(guide);
    await createLamp(guide, await createReply(reader, hiddenQuestion));
    await createReply(guide, hiddenQuestion);
    await applyModeration(moderator, 'hide', 'question', hiddenQuestion);
    await deleteAccount(guide, { eraseContent: true });
    await assertCountersMatchRows(server.settings.DATABASE_URL);
  });

  it('subtracts only the visible ones of several replies in a thread', async () => {
    await createLamp(asker, await createReply(guide, question));
    const hiddenReply = await createReply(guide, question);
    await applyModeration(moderator, 'hide', 'reply', hiddenReply);
    const deletedReply = await createReply(guide, question);
    assertStatus(await guide.delete(`/replies/${deletedReply.id}`), 204);
    await createReply(reader, question);

    await deleteAccount(guide, { eraseContent: true });

    assertProperties((await fetchThread(reader, question)).question, {
      replyCount: 1,
      humanReplyCount: 1,
      status: 'open',
    });
  });
});

describe('deleting a member who used every feature', () => {
  let personalValues;

  beforeEach(async () => {
    const photos = await Promise.all([
      createPhoto(guide),
      createPhoto(guide),
      createPhoto(guide),
    ]);
    await guide.post(
      '/questions',
      { ...VALID_QUESTION, photoUrls: [photos[0].url] },
      { 'Idempotency-Key': 'first' },
    );
    await createReply(guide, question, { photoUrls: [photos[1].url] });
    await createLamp(asker, reply);
    await createReport(
      reader,
      'user',
      guide,
      `${guide.nickname} posts adverts`,
    );
    await guide.put(`/questions/${question.id}/follow`);
    await guide.put(`/me/blocks/${reader.id}`);
    await reader.put(`/me/blocks/${guide.id}`);
    await server.guest.post('/auth/magic/request', { email: guide.email });
    personalValues = [
      guide.email,
      guide.nickname,
      ...photos.map(photo => parsePhotoId(photo.url)),
    ];
  });

  it('leaves no address, nickname or photo in any table', async () => {
    assert.deepEqual(await findTablesContaining(server, personalValues), [
      'accounts',
      'members',
      'photos',
      'questions',
      'replies',
      'reports',
      'sign_in_codes',
    ]);
    await deleteAccount(guide);
    assert.deepEqual(await findTablesContaining(server, personalValues), []);
  });

  it('leaves no interest or time zone in any table', async () => {
    const profile = { interests: ['philosophy'], timezone: 'Asia/Seoul' };
    assertStatus(await guide.patch('/me', profile), 200);
    await deleteAccount(guide);
    assert.deepEqual(
      await findTablesContaining(server, ['philosophy', 'Asia/Seoul']),
      [],
    );
  });

  it("leaves only posts, lamps and other members' notifications", async () => {
    await deleteAccount(guide);
    assert.deepEqual(await findColumnsReferencingMember(server, guide), [
      'lamp_totals.receiver_id',
      'lamps.receiver_id',
      'notifications.actor_id',
      'questions.author_id',
      'replies.author_id',
    ]);
  });
});

import assert from 'node:assert/strict';
import { after, beforeEach, it } from 'node:test';
import pRetry from 'p-retry';
import sql from 'sql-template-tag';
import { deleteAccount, sendLogin } from '../../../../test/support/accounts.js';
import { assertStatus } from '../../../../test/support/assertions.js';
import { findColumnsReferencingMember } from '../../../../test/support/databaseSearch.js';
import {
  createAccount,
  VALID_QUESTION,
  VALID_REPLY,
} from '../../../../test/support/factories.js';
import { sendReport } from '../../../../test/support/moderation.js';
import {
  createBlankImage,
  sendPhoto,
} from '../../../../test/support/photos.js';
import { startTestServer } from '../../../../test/support/testServer.js';
import { createThread, fetchThread } from '../../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);

const { database } = server;
const jpeg = await createBlankImage(8, 8).jpeg().toBuffer();
let asker, guide, reader, question;

// Lets a test pause a deletion at its last statement, by holding advisory lock 1.
await database.query(sql`
  CREATE FUNCTION pause_deletion() RETURNS trigger LANGUAGE plpgsql SET lock_timeout = 0
  AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END'`);
await database.query(sql`
  CREATE TRIGGER pause_deletion AFTER DELETE ON accounts EXECUTE FUNCTION pause_deletion()`);

beforeEach(async () => {
  ({ asker, guide, reader, question } = await createThread(server));
});

function waitForBlockedQueries(expectedCount) {
  return pRetry(
    async () => {
      const { rowCount } = await database.query(sql`
        SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`);
      assert.equal(rowCount, expectedCount);
    },
    { retries: 2000, factor: 1, minTimeout: 10 },
  );
}

/** Holds a lock until each request, started in order, is blocked. Returns their results. */
async function runRequestsBehindLock(lockStatement, requestSenders) {
  const results = [];
  await database.runTransaction(async transaction => {
    await transaction.query(lockStatement);
    for (const sendRequest of requestSenders) {
      results.push(sendRequest());
      await waitForBlockedQueries(results.length);
    }
  });
  return Promise.all(results);
}

async function sendDuringDeletion(member, sendRequest) {
  const [, response] = await runRequestsBehindLock(
    sql`SELECT pg_advisory_xact_lock(1)`,
    [() => deleteAccount(member), sendRequest],
  );
  return response;
}

function sendReply(member, headers) {
  return member.post(`/questions/${question.id}/replies`, VALID_REPLY, headers);
}

for (const [description, expectedStatus, sendRequest] of [
  ['a question', 401, () => reader.post('/questions', VALID_QUESTION)],
  ['a reply', 401, () => sendReply(reader)],
  [
    'a reply with an idempotency key',
    401,
    () => sendReply(reader, { 'Idempotency-Key': 'first' }),
  ],
  ['an upload', 401, () => sendPhoto(reader, jpeg)],
  ['a follow', 401, () => reader.put(`/questions/${question.id}/follow`)],
  ['a block', 401, () => reader.put(`/me/blocks/${asker.id}`)],
  ['a profile update', 401, () => reader.patch('/me', { nickname: 'Renamed' })],
  ['a sign-in', 401, () => sendLogin(server, reader.email)],
  [
    'a second deletion',
    401,
    () => reader.delete('/me', { nickname: reader.nickname }),
  ],
  ['equipping a title', 404, () => reader.post('/titles/guide-seed/equip')],
  ['a report about the member', 404, () => sendReport(asker, 'user', reader)],
  ['a block of the member', 204, () => asker.put(`/me/blocks/${reader.id}`)],
]) {
  it(`${description} during deletion returns ${expectedStatus} and leaves no row`, async () => {
    assertStatus(await sendDuringDeletion(reader, sendRequest), expectedStatus);
    assert.deepEqual(await findColumnsReferencingMember(server, reader), []);
  });
}

it('refuses onboarding during deletion', async () => {
  const account = await createAccount(server);
  const response = await sendDuringDeletion(account, () =>
    account.post('/me', { nickname: 'Newcomer', timezone: 'UTC' }),
  );
  assertStatus(response, 401);
});

it('posts a reply without notifying a follower who is being deleted', async () => {
  await reader.put(`/questions/${question.id}/follow`);
  assertStatus(await sendDuringDeletion(reader, () => sendReply(guide)), 201);
  assert.deepEqual(await findColumnsReferencingMember(server, reader), []);
});

it('erases, without a deadlock, a reply that locked the member before the question', async () => {
  const [, response] = await runRequestsBehindLock(
    sql`SELECT FROM questions WHERE id = ${question.id} FOR NO KEY UPDATE`,
    [
      () => deleteAccount(guide, { eraseContent: true }),
      () => sendReply(guide, { 'Idempotency-Key': 'first' }),
    ],
  );
  assertStatus(response, 201);
  assert.deepEqual((await fetchThread(asker, question)).replies, []);
});

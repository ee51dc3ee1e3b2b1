import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import {
  assertError,
  assertFieldErrors,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createMembers,
  createQuestion,
  createReply,
  VALID_QUESTION,
  VALID_REPLY,
} from '../../../test/support/factories.js';
import {
  applyModeration,
  createModerator,
} from '../../../test/support/moderation.js';
import { createPhoto } from '../../../test/support/photos.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { deleteExpiredPhotos } from './expiry.js';
import { parsePhotoId } from './photoUrl.js';

const server = await startTestServer();
after(server.stop);
const [author, reader] = await createMembers(server, 2);
const moderator = await createModerator(server);

async function createQuestionWithPhoto() {
  const { url } = await createPhoto(author);
  return { url, question: await createQuestion(author, { photoUrls: [url] }) };
}

async function createReplyWithPhoto() {
  const { url } = await createPhoto(author);
  const question = await createQuestion(author);
  const reply = await createReply(author, question, { photoUrls: [url] });
  return { url, question, reply };
}

async function listAuthorizedRoles(url) {
  const roles = [];
  for (const [role, member] of Object.entries({ author, reader, moderator })) {
    const response = await member.get(url);
    if (response.status === 200) {
      roles.push(role);
    } else {
      assertError(response, 404, 'not_found');
    }
  }
  return roles;
}

async function isPhotoStored(url) {
  const { rowCount } = await server.database.query(
    sql`SELECT FROM photos WHERE id = ${parsePhotoId(url)}`,
  );
  return rowCount > 0;
}

async function assertNotAttachable(member, url) {
  assertFieldErrors(
    await member.post('/questions', { ...VALID_QUESTION, photoUrls: [url] }),
    { photoUrls: 'unavailable' },
  );
}

test('serves a photo as an uncacheable JPEG', async () => {
  const { url } = await createPhoto(author);

  const { headers } = await author.get(url);

  assert.equal(headers.get('Content-Type'), 'image/jpeg');
  assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
  assert.match(headers.get('Cache-Control'), /no-store/);
});

test('answers 404 for an unknown or malformed id', async () => {
  assert.deepEqual(await listAuthorizedRoles(`/photos/${randomUUID()}`), []);
  assert.deepEqual(await listAuthorizedRoles('/photos/1'), []);
});

test('serves an unattached photo to its uploader alone', async () => {
  const { url } = await createPhoto(author);

  assert.deepEqual(await listAuthorizedRoles(url), ['author']);
});

for (const [postType, collection, createPostWithPhoto] of [
  ['question', 'questions', createQuestionWithPhoto],
  ['reply', 'replies', createReplyWithPhoto],
]) {
  test(`serves a visible ${postType}'s photo to every member`, async () => {
    const { url } = await createPostWithPhoto();

    assert.deepEqual(await listAuthorizedRoles(url), [
      'author',
      'reader',
      'moderator',
    ]);
  });

  test(`serves a hidden ${postType}'s photo to its author and moderators`, async () => {
    const { url, [postType]: post } = await createPostWithPhoto();

    await applyModeration(moderator, 'hide', postType, post);

    assert.deepEqual(await listAuthorizedRoles(url), ['author', 'moderator']);
  });

  test(`deletes a photo with its ${postType}`, async () => {
    const { url, [postType]: post } = await createPostWithPhoto();

    assertStatus(await author.delete(`/${collection}/${post.id}`), 204);

    assert.equal(await isPhotoStored(url), false);
  });
}

test("hides a reply's photo with its question", async () => {
  const { url, question } = await createReplyWithPhoto();

  await applyModeration(moderator, 'hide', 'question', question);

  assertError(await reader.get(url), 404, 'not_found');
});

test("serves a reply's photo after its question is deleted", async () => {
  const { url, question } = await createReplyWithPhoto();

  assertStatus(await author.delete(`/questions/${question.id}`), 204);

  assertStatus(await reader.get(url), 200);
});

test('deletes a photo that an edit omits', async () => {
  const { url, question } = await createQuestionWithPhoto();

  assertStatus(
    await author.put(`/questions/${question.id}`, VALID_QUESTION),
    200,
  );

  assert.equal(await isPhotoStored(url), false);
});

test('keeps a photo that an edit repeats after 24 hours', async () => {
  const { url, reply } = await createReplyWithPhoto();
  server.clock.advanceBy(DAY_MS);

  assertStatus(
    await author.put(`/replies/${reply.id}`, {
      ...VALID_REPLY,
      photoUrls: [url],
    }),
    200,
  );

  assertStatus(await reader.get(url), 200);
});

test("refuses to attach another member's photo", async () => {
  const { url } = await createPhoto(author);

  await assertNotAttachable(reader, url);
});

test('refuses to attach a photo to a second post', async () => {
  const { url } = await createQuestionWithPhoto();

  await assertNotAttachable(author, url);
});

test('refuses to attach a URL that the server did not issue', async () => {
  await assertNotAttachable(author, 'photo.jpg');
});

test('stops serving an unattached photo after 24 hours', async () => {
  const { url } = await createPhoto(author);

  server.clock.advanceBy(DAY_MS);

  assert.deepEqual(await listAuthorizedRoles(url), []);
});

test('refuses to attach a photo after 24 hours', async () => {
  const { url } = await createPhoto(author);

  server.clock.advanceBy(DAY_MS);

  await assertNotAttachable(author, url);
});

test('deleteExpiredPhotos deletes only unattached photos that are 24 hours old', async () => {
  const attachedPhoto = await createQuestionWithPhoto();
  const expiredPhoto = await createPhoto(author);
  server.clock.advanceBy(HOUR_MS);
  const recentPhoto = await createPhoto(author);
  server.clock.advanceBy(23 * HOUR_MS);

  await deleteExpiredPhotos(server);

  assert.equal(await isPhotoStored(expiredPhoto.url), false);
  assert.equal(await isPhotoStored(attachedPhoto.url), true);
  assert.equal(await isPhotoStored(recentPhoto.url), true);
});

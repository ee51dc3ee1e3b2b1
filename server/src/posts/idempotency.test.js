import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import {
  assertProperties,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createQuestion,
  VALID_QUESTION,
  VALID_REPLY,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createThread } from '../../../test/support/threads.js';

const server = await startTestServer();
after(server.stop);
const { guide, reader, question } = await createThread(server);

for (const [postType, path, content] of [
  ['question', '/questions', VALID_QUESTION],
  ['reply', `/questions/${question.id}/replies`, VALID_REPLY],
]) {
  describe(`Idempotency-Key on a ${postType}`, () => {
    let key;

    beforeEach(() => {
      key = randomUUID();
    });

    function sendPost(member, overrides) {
      return member.post(
        path,
        { ...content, ...overrides },
        { 'Idempotency-Key': key },
      );
    }

    async function createPostId(member, overrides) {
      return assertStatus(await sendPost(member, overrides), 201).id;
    }

    it('returns the same post to a retry', async () => {
      assert.equal(await createPostId(guide), await createPostId(guide));
    });

    it('returns one post to concurrent requests', async () => {
      const ids = await Promise.all(
        Array.from({ length: 8 }, () => createPostId(guide)),
      );
      assert.equal(new Set(ids).size, 1);
    });

    it('compares content after normalization', async () => {
      assert.equal(
        await createPostId(guide),
        await createPostId(guide, { body: `${content.body}\r\n` }),
      );
    });

    it("answers changed content with a 409 and the post's id", async () => {
      const id = await createPostId(guide);
      const response = await sendPost(guide, { body: `${content.body} More.` });
      assertProperties(assertStatus(response, 409).error, {
        code: 'already_posted',
        id,
      });
    });

    it('is scoped to the member', async () => {
      assert.notEqual(await createPostId(guide), await createPostId(reader));
    });

    it('stays unused after a refusal', async () => {
      assertStatus(
        await sendPost(guide, { photoUrls: [`/photos/${randomUUID()}`] }),
        400,
      );
      assertStatus(await sendPost(guide), 201);
    });
  });
}

it('refuses the key of a reply for the same text under another question', async () => {
  const headers = { 'Idempotency-Key': randomUUID() };
  const sendReply = ({ id }) =>
    guide.post(`/questions/${id}/replies`, VALID_REPLY, headers);
  assertStatus(await sendReply(question), 201);
  assertStatus(await sendReply(await createQuestion(reader)), 409);
});

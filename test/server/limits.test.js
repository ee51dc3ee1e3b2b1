import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { assertError, assertStatus } from '../support/assertions.js';
import {
  createMember,
  VALID_QUESTION,
  VALID_REPLY,
} from '../support/factories.js';
import { sendReport } from '../support/moderation.js';
import { createBlankImage, sendPhoto } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { createThread } from '../support/threads.js';

const server = await startTestServer({
  environment: { RATE_LIMIT_SCALE: '1' },
});
after(server.stop);
const { asker, reader, question, reply } = await createThread(server);
const jpeg = await createBlankImage(4, 4).jpeg().toBuffer();

async function consumePoints(rateName, member, pointCount) {
  for (let index = 0; index < pointCount; index += 1) {
    await server.rateLimits[rateName].consumePoint(member.id);
  }
}

for (const [rateName, limit, sendRequest, successStatus] of [
  ['questions', 20, member => member.post('/questions', VALID_QUESTION), 201],
  [
    'replies',
    120,
    member => member.post(`/questions/${question.id}/replies`, VALID_REPLY),
    201,
  ],
  ['photos', 120, member => sendPhoto(member, jpeg), 201],
  ['lamps', 600, member => member.post(`/replies/${reply.id}/lamp`), 200],
  ['reports', 30, member => sendReport(member, 'reply', reply), 201],
]) {
  describe(`the hourly limit on ${rateName}`, () => {
    let lastAllowedResponse, refusedResponse;

    before(async () => {
      await consumePoints(rateName, reader, limit - 1);
      lastAllowedResponse = await sendRequest(reader);
      refusedResponse = await sendRequest(reader);
    });

    it(`allows call ${limit}`, () => {
      assertStatus(lastAllowedResponse, successStatus);
    });

    it('refuses the next until the hour ends', () => {
      assertError(refusedResponse, 429, 'rate_limited');
      const retryAfterSeconds = Number(
        refusedResponse.headers.get('Retry-After'),
      );
      assert.ok(retryAfterSeconds > 3000 && retryAfterSeconds <= 3600);
    });

    it('does not affect another member', async () => {
      assertStatus(await sendRequest(asker), successStatus);
    });
  });
}

it('counts unlighting toward the limit on lamps', async () => {
  const member = await createMember(server);
  await consumePoints('lamps', member, 600);
  assertError(
    await member.delete(`/replies/${reply.id}/lamp`),
    429,
    'rate_limited',
  );
});

for (const [rateName, limit, path, content] of [
  ['questions', 20, '/questions', VALID_QUESTION],
  ['replies', 120, `/questions/${question.id}/replies`, VALID_REPLY],
]) {
  describe(`an Idempotency-Key past the limit on ${rateName}`, () => {
    let member, lastPost;

    function sendPost(key) {
      return member.post(path, content, { 'Idempotency-Key': key });
    }

    before(async () => {
      member = await createMember(server);
      await consumePoints(rateName, member, limit - 1);
      lastPost = assertStatus(await sendPost('used-key'), 201);
    });

    it('returns its post if it was used', async () => {
      assert.equal(
        assertStatus(await sendPost('used-key'), 201).id,
        lastPost.id,
      );
    });

    it('is refused if it is new', async () => {
      assertError(await sendPost('new-key'), 429, 'rate_limited');
    });
  });
}

describe('a JSON body', () => {
  function sendBody(bytes, headers) {
    return asker.post(
      '/notifications/read',
      new Blob([bytes], { type: 'application/json' }),
      headers,
    );
  }

  it('may have 100 KB', async () => {
    assertStatus(await sendBody('{}'.padEnd(102_400)), 204);
  });

  it('may not have one byte more', async () => {
    assertError(await sendBody('{}'.padEnd(102_401)), 413, 'payload_too_large');
  });

  it('is measured after decompression', async () => {
    const response = await sendBody(gzipSync('{}'.padEnd(10_000_000)), {
      'Content-Encoding': 'gzip',
    });
    assertError(response, 413, 'payload_too_large');
  });

  it('is read whatever its Content-Type', async () => {
    const body = new Blob(['{"language":"ko"}'], { type: 'text/plain' });
    assert.equal(
      assertStatus(await asker.patch('/me', body), 200).language,
      'ko',
    );
  });

  for (const text of ['{"ids":', '[]', 'null']) {
    it(`may not be ${text}`, async () => {
      assertError(await sendBody(text), 400, 'invalid_request');
    });
  }
});

describe('an id in a path', () => {
  for (const id of ['abc', '1.0', '9223372036854775808', '%E0']) {
    it(`is a 404 as "${id}"`, async () => {
      assertError(await asker.get(`/questions/${id}`), 404, 'not_found');
    });
  }
});

describe('the Date header', () => {
  it("follows the server's clock", async () => {
    server.clock.setTime('2040-06-01T00:00:00Z');
    assert.match(
      (await server.guest.get('/health')).headers.get('Date'),
      /01 Jun 2040/,
    );
  });
});

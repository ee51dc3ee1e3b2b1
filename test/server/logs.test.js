import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { assertStatus } from '../support/assertions.js';
import { createMember, TEST_PASSWORD } from '../support/factories.js';
import { startInbox } from '../support/inbox.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectMember } from '../support/socketClient.js';
import { createTestDatabase, queryDatabase } from '../support/testDatabase.js';

const database = await createTestDatabase();
const inbox = await startInbox();
const server = await startServerProcess({
  DATABASE_URL: database.url,
  SMTP_URL: inbox.smtpUrl,
  LOG_LEVEL: 'trace',
});
after(async () => {
  await server.stop();
  await inbox.stop();
  await database.drop();
});

function waitForRequestEntry(response, fieldName) {
  const requestId = response.headers.get('X-Request-Id');
  return server.waitForLogEntry(
    entry => entry.requestId === requestId && fieldName in entry,
  );
}

describe('the log', () => {
  it('records a request under the id that its response carries', async () => {
    const entry = await waitForRequestEntry(
      await server.guest.get('/questions/7'),
      'http',
    );
    assert.deepEqual(entry.http, {
      method: 'GET',
      route: '/questions/:id',
      status: 401,
    });
  });

  describe('after sign-ins, refusals and a failed statement', () => {
    let secrets, failedResponse;

    before(async () => {
      const member = await createMember(server);
      const { email, token } = member;
      await connectMember(member);
      await member.get(`/questions?q=${email}&token=${token}`);
      await member.get(`/${token}`);
      await server.guest.post('/auth/login', `${email} ${TEST_PASSWORD}`);
      await server.guest.post('/auth/magic/request', { email });
      const code = await inbox.waitForCode(email);
      const session = assertStatus(
        await server.guest.post('/auth/magic/verify', { email, code }),
        200,
      );
      // PostgreSQL's error for this constraint quotes the whole row.
      await queryDatabase(
        database.url,
        'ALTER TABLE accounts ADD CHECK (false) NOT VALID',
      );
      failedResponse = await server.guest.post('/auth/signup', {
        email,
        password: TEST_PASSWORD,
      });
      await waitForRequestEntry(failedResponse, 'http');
      secrets = [email, token, session.token, code, TEST_PASSWORD, '$argon2'];
    });

    it("has the failure's cause, which the response omits", async () => {
      const { error } = await waitForRequestEntry(failedResponse, 'error');
      assert.match(error.message, /check constraint/);
      assert.doesNotMatch(
        assertStatus(failedResponse, 500).error.message,
        /constraint/,
      );
    });

    it('holds no token, code, password or e-mail address', () => {
      // A timestamp or process id can contain the code's digits by chance.
      const logText = JSON.stringify(server.logEntries, (key, value) =>
        ['time', 'pid'].includes(key) ? undefined : value,
      );
      assert.deepEqual(
        secrets.filter(secret => logText.includes(secret)),
        [],
      );
    });
  });
});

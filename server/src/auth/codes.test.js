import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { MINUTE_MS, SOCKET_CLOSE_CODES } from '@lamplike/rules';
import sql from 'sql-template-tag';
import {
  countParallelStatuses,
  createSessionClient,
  sendLogin,
} from '../../../test/support/accounts.js';
import {
  assertError,
  assertFieldErrors,
  assertStatus,
} from '../../../test/support/assertions.js';
import {
  createMember,
  createUniqueEmail,
  TEST_PASSWORD,
} from '../../../test/support/factories.js';
import { startInbox } from '../../../test/support/inbox.js';
import { connectMember } from '../../../test/support/socketClient.js';
import { startTestServer } from '../../../test/support/testServer.js';

const inbox = await startInbox();
const server = await startTestServer({ mailer: inbox.mailer });
after(server.stop);
after(inbox.stop);

let email;

beforeEach(() => {
  email = createUniqueEmail();
});

function sendCodeRequest(overrides) {
  return server.guest.post('/auth/magic/request', { email, ...overrides });
}

async function requestCode() {
  assertStatus(await sendCodeRequest(), 202);
  return inbox.waitForCode(email);
}

function sendCode(code) {
  return server.guest.post('/auth/magic/verify', { email, code });
}

function sendWrongCodes(correctCode, count) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return countParallelStatuses(count, () => sendCode(wrongCode));
}

async function signInWithCode() {
  return createSessionClient(server, await sendCode(await requestCode()));
}

function sendNewPassword(client) {
  return client.put('/me/password', { password: TEST_PASSWORD });
}

describe('requesting a code', () => {
  it('answers the same for known and unknown addresses', async () => {
    const member = await createMember(server);
    assert.deepEqual(
      assertStatus(await sendCodeRequest({ email: member.email }), 202),
      {},
    );
    assert.deepEqual(assertStatus(await sendCodeRequest(), 202), {});
  });

  for (const [language, expectedText] of [
    [undefined, /within 10 minutes/],
    ['ko', /10분 안에/],
    ['zh', /10 分钟内/],
  ]) {
    it(`mails ${expectedText} for language ${language}`, async () => {
      await sendCodeRequest({ language });
      assert.match((await inbox.waitForMail(email)).text, expectedText);
    });
  }

  it("defaults to the member's language", async () => {
    await createMember(server, { email, language: 'ko' });
    await sendCodeRequest();
    assert.match((await inbox.waitForMail(email)).subject, /로그인 코드/);
  });

  it('stores a hash of the code', async () => {
    await requestCode();
    const row = await server.database.queryRow(
      sql`SELECT code_hash FROM sign_in_codes WHERE email = ${email}`,
    );
    assert.match(row.code_hash, /^\$argon2id\$/);
  });

  it('invalidates the previous code', async () => {
    const previousCode = await requestCode();
    const code = await requestCode();
    assertError(await sendCode(previousCode), 401, 'wrong_code');
    assertStatus(await sendCode(code), 200);
  });

  it('resets the attempt count', async () => {
    await sendWrongCodes(await requestCode(), 5);
    assertStatus(await sendCode(await requestCode()), 200);
  });
});

describe('verifying a code', () => {
  it('creates an account for a new address', async () => {
    const response = await sendCode(await requestCode());
    const { user, passwordCleared } = response.body;
    assert.deepEqual(
      { user, passwordCleared },
      { user: null, passwordCleared: false },
    );
    assertError(
      await createSessionClient(server, response).get('/me'),
      403,
      'onboarding_required',
    );
  });

  it('ignores the case and surrounding spaces of the address', async () => {
    await sendCodeRequest({ email: ` ${email.toUpperCase()} ` });
    assertStatus(await sendCode(await inbox.waitForCode(email)), 200);
  });

  it('accepts a code pasted with a space', async () => {
    const code = await requestCode();
    assertStatus(await sendCode(`${code.slice(0, 3)} ${code.slice(3)}\n`), 200);
  });

  it('accepts full-width digits', async () => {
    const code = await requestCode();
    assertStatus(
      await sendCode(
        code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
      ),
      200,
    );
  });

  it('names the field for an incomplete code', async () => {
    assertFieldErrors(await sendCode('12345'), { code: 'invalid_code' });
  });

  it("rejects another address's code", async () => {
    const code = await requestCode();
    email = createUniqueEmail();
    assertError(await sendCode(code), 401, 'wrong_code');
  });

  it('accepts a code once among parallel requests', async () => {
    const code = await requestCode();
    assert.deepEqual(await countParallelStatuses(4, () => sendCode(code)), {
      200: 1,
      401: 3,
    });
  });

  for (const [minuteCount, expectedStatus] of [
    [9, 200],
    [10, 401],
  ]) {
    it(`returns ${expectedStatus} after ${minuteCount} minutes`, async () => {
      const code = await requestCode();
      server.clock.advanceBy(minuteCount * MINUTE_MS);
      assertStatus(await sendCode(code), expectedStatus);
    });
  }

  for (const [attemptCount, expectedStatus] of [
    [4, 200],
    [5, 401],
  ]) {
    it(`returns ${expectedStatus} after ${attemptCount} parallel wrong attempts`, async () => {
      const code = await requestCode();
      await sendWrongCodes(code, attemptCount);
      assertStatus(await sendCode(code), expectedStatus);
    });
  }
});

describe('code sign-in on an unverified address', () => {
  it('clears the password', async () => {
    const member = await createMember(server, { email });
    const { user, passwordCleared } = (await sendCode(await requestCode()))
      .body;
    assert.deepEqual(
      [user.id, user.hasPassword, passwordCleared],
      [member.id, false, true],
    );
    assertError(await sendLogin(server, email), 401, 'wrong_credentials');
  });

  it('ends the other sessions and their sockets', async () => {
    const member = await createMember(server, { email });
    const socket = await connectMember(member);
    await signInWithCode();
    assertStatus(await member.get('/me'), 401);
    assert.equal(
      await socket.waitForClose(),
      SOCKET_CLOSE_CODES.unauthenticated,
    );
  });

  it('verifies the address, so that a later code clears nothing', async () => {
    await createMember(server, { email });
    const client = await signInWithCode();
    await sendNewPassword(client);
    assert.equal(
      (await sendCode(await requestCode())).body.passwordCleared,
      false,
    );
    assertStatus(await client.get('/me'), 200);
    assertStatus(await sendLogin(server, email), 200);
  });
});

describe('setting a password after a code sign-in', () => {
  it('needs no current password within 15 minutes', async () => {
    const client = await signInWithCode();
    server.clock.advanceBy(14 * MINUTE_MS);
    assertStatus(await sendNewPassword(client), 204);
    assertStatus(await sendLogin(server, email), 200);
  });

  it('needs the current password after 15 minutes', async () => {
    const client = await signInWithCode();
    server.clock.advanceBy(15 * MINUTE_MS);
    assertError(await sendNewPassword(client), 403, 'wrong_password');
  });
});

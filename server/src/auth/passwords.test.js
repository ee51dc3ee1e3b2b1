import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS, SOCKET_CLOSE_CODES } from '@lamplike/rules';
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
import { findTablesContaining } from '../../../test/support/databaseSearch.js';
import {
  createAccount,
  createMember,
  createUniqueEmail,
  fetchBody,
  TEST_PASSWORD,
} from '../../../test/support/factories.js';
import { connectMember } from '../../../test/support/socketClient.js';
import { startTestServer } from '../../../test/support/testServer.js';

const NEW_PASSWORD = 'a different password';

const server = await startTestServer();
after(server.stop);

function sendSignUp(email, password = TEST_PASSWORD) {
  return server.guest.post('/auth/signup', { email, password });
}

async function openSecondSession(member) {
  return createSessionClient(server, await sendLogin(server, member.email));
}

describe('sign-up', () => {
  it('ignores the case and surrounding spaces of an address', async () => {
    await createAccount(server, 'Sam@Example.org ');
    assertStatus(await sendLogin(server, 'sam@example.org'), 200);
    assertError(await sendSignUp('sam@example.org'), 409, 'email_taken');
  });

  it('accepts an address typed in full-width characters', async () => {
    await createAccount(server, 'ｌｉ＠ｅｘａｍｐｌｅ．ｏｒｇ');
    assertStatus(await sendLogin(server, 'li@example.org'), 200);
  });

  it('creates one account from parallel requests', async () => {
    const email = createUniqueEmail();
    assert.deepEqual(await countParallelStatuses(4, () => sendSignUp(email)), {
      201: 1,
      409: 3,
    });
  });

  for (const email of [
    'sam',
    'sam@example',
    'a@example.org, b@example.org',
    'a@example.org\r\nBcc: b@example.org',
  ]) {
    it(`rejects the address ${JSON.stringify(email)}`, async () => {
      assertFieldErrors(await sendSignUp(email), { email: 'invalid_email' });
    });
  }

  for (const [length, expectedStatus] of [
    [7, 400],
    [8, 201],
    [128, 201],
    [129, 400],
  ]) {
    it(`returns ${expectedStatus} for a password of ${length} code points`, async () => {
      assertStatus(
        await sendSignUp(createUniqueEmail(), '😀'.repeat(length)),
        expectedStatus,
      );
    });
  }

  it('stores neither the password nor the token', async () => {
    const { token } = await createAccount(server);
    assert.deepEqual(
      await findTablesContaining(server, [TEST_PASSWORD, token]),
      [],
    );
  });
});

describe('password sign-in', () => {
  it('returns a null user before onboarding', async () => {
    const { email } = await createAccount(server);
    assert.equal(assertStatus(await sendLogin(server, email), 200).user, null);
  });

  it('returns the profile after onboarding', async () => {
    const member = await createMember(server);
    const { user } = assertStatus(await sendLogin(server, member.email), 200);
    assert.deepEqual(user, await fetchBody(member, '/me'));
  });

  it('returns the same error for a wrong password and an unknown address', async () => {
    const { email } = await createAccount(server);
    const knownResponse = await sendLogin(server, email, 'wrong');
    const unknownResponse = await sendLogin(server, createUniqueEmail());
    assertError(knownResponse, 401, 'wrong_credentials');
    assert.deepEqual(unknownResponse.body, knownResponse.body);
  });

  it('accepts a Korean password typed as separate jamo', async () => {
    const email = createUniqueEmail();
    const password = '등불을 켜는 사람들';
    await sendSignUp(email, password);
    assertStatus(
      await sendLogin(server, email, password.normalize('NFD')),
      200,
    );
  });
});

describe('sessions', () => {
  let member;

  beforeEach(async () => {
    member = await createMember(server);
  });

  it('ends only the session that signs out', async () => {
    const secondSession = await openSecondSession(member);
    assertStatus(await member.post('/auth/logout'), 204);
    assertError(await member.get('/me'), 401, 'unauthenticated');
    assertStatus(await secondSession.get('/me'), 200);
  });

  it('closes the socket at sign-out', async () => {
    const socket = await connectMember(member);
    await member.post('/auth/logout');
    assert.equal(
      await socket.waitForClose(),
      SOCKET_CLOSE_CODES.unauthenticated,
    );
  });

  it('expires a token after 90 idle days', async () => {
    server.clock.advanceBy(90 * DAY_MS);
    assertError(await member.get('/me'), 401, 'unauthenticated');
  });

  it('restarts the idle period when the token is used', async () => {
    server.clock.advanceBy(89 * DAY_MS);
    await fetchBody(member, '/me');
    server.clock.advanceBy(89 * DAY_MS);
    assertStatus(await member.get('/me'), 200);
  });
});

describe('password change', () => {
  let member;

  beforeEach(async () => {
    member = await createMember(server);
  });

  function sendPasswordChange(client, currentPassword) {
    return client.put('/me/password', {
      password: NEW_PASSWORD,
      currentPassword,
    });
  }

  it('replaces the password', async () => {
    assertStatus(await sendPasswordChange(member, TEST_PASSWORD), 204);
    assertStatus(await sendLogin(server, member.email), 401);
    assertStatus(await sendLogin(server, member.email, NEW_PASSWORD), 200);
  });

  it('ends the other sessions', async () => {
    const secondSession = await openSecondSession(member);
    await sendPasswordChange(member, TEST_PASSWORD);
    assertStatus(await secondSession.get('/me'), 401);
    assertStatus(await member.get('/me'), 200);
  });

  it("closes the other sessions' sockets", async () => {
    const socket = await connectMember(await openSecondSession(member));
    await sendPasswordChange(member, TEST_PASSWORD);
    assert.equal(
      await socket.waitForClose(),
      SOCKET_CLOSE_CODES.unauthenticated,
    );
  });

  it('applies one of two parallel changes from different sessions', async () => {
    const clients = [member, await openSecondSession(member)];
    assert.deepEqual(
      await countParallelStatuses(2, index =>
        sendPasswordChange(clients[index], TEST_PASSWORD),
      ),
      { 204: 1, 401: 1 },
    );
  });

  it('requires the current password', async () => {
    assertError(await sendPasswordChange(member), 403, 'wrong_password');
  });

  it('keeps the password if the current one is wrong', async () => {
    assertError(
      await sendPasswordChange(member, 'wrong'),
      403,
      'wrong_password',
    );
    assertStatus(await sendLogin(server, member.email), 200);
  });
});

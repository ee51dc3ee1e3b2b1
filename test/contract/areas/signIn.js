import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@lamplike/rules';
import { sendLogin } from '../../support/accounts.js';
import {
  assertError,
  assertFieldErrors,
  assertProperties,
  assertStatus,
} from '../../support/assertions.js';
import {
  createAccount,
  createMember,
  createUniqueEmail,
  fetchBody,
  TEST_PASSWORD,
} from '../../support/factories.js';

export function defineSignInTests(server) {
  function sendSignUp(email, password = TEST_PASSWORD) {
    return server.guest.post('/auth/signup', { email, password });
  }

  async function requestCode(email) {
    assertStatus(
      await server.guest.post('/auth/magic/request', { email }),
      202,
    );
    return server.waitForCode(email);
  }

  function sendCode(email, code) {
    return server.guest.post('/auth/magic/verify', { email, code });
  }

  test('sign-up returns no user', async () => {
    assertProperties(assertStatus(await sendSignUp(createUniqueEmail()), 201), {
      user: null,
    });
  });

  test('sign-up names each invalid field', async () => {
    assertFieldErrors(await sendSignUp('sam', 'short'), {
      email: 'invalid_email',
      password: 'too_short',
    });
  });

  test('sign-up refuses a registered address', async () => {
    const { email } = await createAccount(server);

    assertError(await sendSignUp(email.toUpperCase()), 409, 'email_taken');
  });

  test('password sign-in returns the profile', async () => {
    const member = await createMember(server);

    const { user } = assertStatus(await sendLogin(server, member.email), 200);

    assert.deepEqual(user, await fetchBody(member, '/me'));
  });

  test('a wrong password is refused', async () => {
    const { email } = await createAccount(server);

    assertError(
      await sendLogin(server, email, 'wrong password'),
      401,
      'wrong_credentials',
    );
  });

  test('a code creates the account of a new address', async () => {
    const email = createUniqueEmail();

    const response = await sendCode(email, await requestCode(email));

    assertProperties(assertStatus(response, 200), {
      user: null,
      passwordCleared: false,
    });
  });

  test("the first code sign-in revokes an unverified account's credentials", async () => {
    const member = await createMember(server);

    const { body } = await sendCode(
      member.email,
      await requestCode(member.email),
    );

    assert.equal(body.passwordCleared, true);
    assertProperties(body.user, { id: member.id, hasPassword: false });
    assertError(await member.get('/me'), 401, 'unauthenticated');
  });

  test('a wrong code is refused', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    const wrongCode = code === '000000' ? '000001' : '000000';

    assertError(await sendCode(email, wrongCode), 401, 'wrong_code');
  });

  test('a code works once', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    assertStatus(await sendCode(email, code), 200);

    assertError(await sendCode(email, code), 401, 'wrong_code');
  });

  test('a code expires after 10 minutes', async () => {
    const email = createUniqueEmail();
    const code = await requestCode(email);
    server.clock.advanceBy(10 * MINUTE_MS);

    assertError(await sendCode(email, code), 401, 'wrong_code');
  });

  test('sign-out ends the token', async () => {
    const member = await createMember(server);

    assertStatus(await member.post('/auth/logout'), 204);

    assertError(await member.get('/me'), 401, 'unauthenticated');
  });
}

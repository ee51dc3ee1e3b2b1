import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lamplike/rules';
import sql from 'sql-template-tag';
import {
  countParallelStatuses,
  sendLogin,
} from '../../../test/support/accounts.js';
import { assertError, assertStatus } from '../../../test/support/assertions.js';
import {
  createAccount,
  createUniqueEmail,
  TEST_PASSWORD,
} from '../../../test/support/factories.js';
import { startInbox } from '../../../test/support/inbox.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createLogger } from '../logger.js';

let account, smtpError;

const inbox = await startInbox({
  onRcptTo: (address, session, callback) => callback(smtpError),
});
const server = await startTestServer({
  environment: { RATE_LIMIT_SCALE: '1', TRUST_PROXY: '1' },
  logger: createLogger('silent'),
  mailer: inbox.mailer,
});
after(server.stop);
after(inbox.stop);

beforeEach(async () => {
  smtpError = null;
  await advanceRateLimits(DAY_MS);
  account = await createAccount(server);
});

// The limiter reads the system clock, so its rows are aged instead.
function advanceRateLimits(durationMs) {
  return server.database.query(
    sql`UPDATE rate_limits SET expire = expire - ${durationMs}`,
  );
}

function sendWrongPasswords(email, count) {
  return countParallelStatuses(count, () => sendLogin(server, email, 'wrong'));
}

function sendCodeRequest() {
  return server.guest.post('/auth/magic/request', { email: account.email });
}

describe('wrong passwords per address', () => {
  it('compares only 10 of 30 parallel attempts', async () => {
    assert.deepEqual(await sendWrongPasswords(account.email, 30), {
      401: 10,
      429: 20,
    });
  });

  it('limits an unknown address in the same way', async () => {
    assert.deepEqual(await sendWrongPasswords(createUniqueEmail(), 11), {
      401: 10,
      429: 1,
    });
  });

  it('refuses the correct password for 15 minutes', async () => {
    await sendWrongPasswords(account.email.toUpperCase(), 10);
    await advanceRateLimits(14 * MINUTE_MS);
    assertError(await sendLogin(server, account.email), 429, 'rate_limited');
    await advanceRateLimits(MINUTE_MS);
    assertStatus(await sendLogin(server, account.email), 200);
  });

  it('does not count a correct password', async () => {
    await sendWrongPasswords(account.email, 9);
    assertStatus(await sendLogin(server, account.email), 200);
    assert.deepEqual(await sendWrongPasswords(account.email, 2), {
      401: 1,
      429: 1,
    });
  });

  it('counts a wrong current password in a password change', async () => {
    await sendWrongPasswords(account.email, 9);
    await account.put('/me/password', {
      password: TEST_PASSWORD,
      currentPassword: 'wrong',
    });
    assertStatus(await sendLogin(server, account.email), 429);
  });
});

describe('codes per address', () => {
  it('sends 5 in an hour', async () => {
    assert.deepEqual(await countParallelStatuses(8, sendCodeRequest), {
      202: 5,
      429: 3,
    });
  });

  it('sends 10 in a day, then reports the remaining time', async () => {
    await countParallelStatuses(8, sendCodeRequest);
    await advanceRateLimits(HOUR_MS);
    assert.deepEqual(await countParallelStatuses(5, sendCodeRequest), {
      202: 5,
    });
    const response = await sendCodeRequest();
    assertStatus(response, 429);
    assert.equal(Math.round(response.headers.get('Retry-After') / 3600), 23);
  });
});

describe('a code that the mail server refuses', () => {
  it('does not count toward the limit', async () => {
    smtpError = new Error('Mailbox unavailable');
    assert.deepEqual(await countParallelStatuses(5, sendCodeRequest), {
      503: 5,
    });
    smtpError = null;
    assertStatus(await sendCodeRequest(), 202);
  });

  it('leaves the previous code valid', async () => {
    await sendCodeRequest();
    const code = await inbox.waitForCode(account.email);
    smtpError = new Error('Mailbox unavailable');
    assertError(await sendCodeRequest(), 503, 'mail_unavailable');
    assertStatus(
      await server.guest.post('/auth/magic/verify', {
        email: account.email,
        code,
      }),
      200,
    );
  });
});

describe('sign-in calls per IP address', () => {
  const CLIENT_ADDRESS = '192.0.2.1';

  function sendProxiedCall(path, forwardedFor = CLIENT_ADDRESS) {
    return server.guest.post(
      path,
      { email: account.email, password: TEST_PASSWORD, code: '123456' },
      { 'X-Forwarded-For': forwardedFor },
    );
  }

  beforeEach(async () => {
    await sendProxiedCall('/auth/magic/verify');
    await server.database.query(sql`
      UPDATE rate_limits SET points = 299 WHERE key LIKE 'signInCalls:%'`);
  });

  for (const [path, expectedStatus] of [
    ['/auth/signup', 409],
    ['/auth/login', 200],
    ['/auth/magic/request', 202],
    ['/auth/magic/verify', 401],
  ]) {
    it(`allows 300 calls to ${path}`, async () => {
      assertStatus(await sendProxiedCall(path), expectedStatus);
      assertError(await sendProxiedCall(path), 429, 'rate_limited');
    });
  }

  it('counts each client behind the proxy separately', async () => {
    await sendProxiedCall('/auth/login');
    assertStatus(await sendProxiedCall('/auth/login', '192.0.2.2'), 200);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    await sendProxiedCall('/auth/login');
    assertStatus(
      await sendProxiedCall('/auth/login', `192.0.2.3, ${CLIENT_ADDRESS}`),
      429,
    );
  });
});

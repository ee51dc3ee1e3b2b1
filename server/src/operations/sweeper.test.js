import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS, SOCKET_CLOSE_CODES } from '@lamplike/rules';
import sql from 'sql-template-tag';
import {
  createAccount,
  createMember,
  createQuestion,
  createUniqueEmail,
} from '../../../test/support/factories.js';
import { createPhoto } from '../../../test/support/photos.js';
import { connectMember } from '../../../test/support/socketClient.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { sweepExpiredRows } from './sweeper.js';

const server = await startTestServer({ mailer: { sendMail: async () => {} } });
after(server.stop);

async function sweepAfter(durationMs) {
  server.clock.advanceBy(durationMs);
  await sweepExpiredRows(server);
}

async function countRows(source) {
  return (await server.database.query(sql`SELECT FROM ${source}`)).rowCount;
}

async function assertSweptAfter(lifetimeMs, source) {
  await sweepAfter(lifetimeMs - MINUTE_MS);
  assert.equal(await countRows(source), 1);
  await sweepAfter(MINUTE_MS);
  assert.equal(await countRows(source), 0);
}

describe('sweepExpiredRows', () => {
  it('deletes a sign-in code after 10 minutes', async () => {
    await server.guest.post('/auth/magic/request', {
      email: createUniqueEmail(),
    });
    await assertSweptAfter(10 * MINUTE_MS, sql`sign_in_codes`);
  });

  it('deletes a session after 90 idle days', async () => {
    const { email } = await createAccount(server);
    await assertSweptAfter(
      90 * DAY_MS,
      sql`sessions s JOIN accounts a ON a.id = s.account_id WHERE a.email = ${email}`,
    );
  });

  it("closes an expired session's socket", async () => {
    const member = await createMember(server);
    const socket = await connectMember(member, await createQuestion(member));
    await sweepAfter(90 * DAY_MS);
    assert.equal(
      await socket.waitForClose(),
      SOCKET_CLOSE_CODES.unauthenticated,
    );
  });

  it('deletes an unattached photo after 24 hours', async () => {
    await createPhoto(await createMember(server));
    await assertSweptAfter(DAY_MS, sql`photos`);
  });

  it('deletes only the expired rate-limit rows', async () => {
    await server.database.query(sql`
      INSERT INTO rate_limits (key, expire)
      VALUES ('expired', ${Date.now()}), ('active', ${Date.now() + DAY_MS})`);
    await sweepExpiredRows(server);
    const rows = await server.database.queryRows(
      sql`SELECT key FROM rate_limits WHERE key IN ('expired', 'active')`,
    );
    assert.deepEqual(rows, [{ key: 'active' }]);
  });
});

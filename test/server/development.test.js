import assert from 'node:assert/strict';
import { after, before, describe, it, mock } from 'node:test';
import { prepareDatabase } from '../../dev/server/preflight.js';
import { createPrintingSmsSender } from '../../dev/server/printingSmsSender.js';
import {
  getSampleEmail,
  SAMPLE_PASSWORD,
} from '../../dev/server/sampleCommunity/members.js';
import { seedDatabaseIfEmpty } from '../../dev/server/sampleCommunity/seed.js';
import { SAMPLE_THREADS } from '../../dev/server/sampleCommunity/threads/index.js';
import { parseDevelopmentSettings } from '../../dev/server/settings.js';
import { startDevelopmentServer } from '../../dev/server/startDevelopmentServer.js';
import { createSessionClient, sendLogin } from '../support/accounts.js';
import { assertStatus } from '../support/assertions.js';
import { fetchBody } from '../support/factories.js';
import { createHttpClient } from '../support/httpClient.js';
import { runScript } from '../support/runScript.js';
import { startTcpServer } from '../support/tcpServer.js';
import { createTestDatabase } from '../support/testDatabase.js';

const consoleLog = mock.method(console, 'log', () => {});
const testDatabase = await createTestDatabase();

function getLastPrintedLine() {
  return consoleLog.mock.calls.at(-1).arguments[0];
}

describe('the development server', () => {
  let server;

  before(async () => {
    // The server must create the database itself.
    await testDatabase.drop();
    const { port, services, stop } = await startDevelopmentServer(
      parseDevelopmentSettings({
        DATABASE_URL: testDatabase.url,
        DATABASE_TIMEOUT_SECONDS: '30',
        PORT: '0',
      }),
    );
    const url = `http://127.0.0.1:${port}`;
    server = { ...services, url, guest: createHttpClient(url), stop };
  });

  after(async () => {
    await server.stop();
    await testDatabase.drop();
  });

  async function signIn(memberKey) {
    return createSessionClient(
      server,
      await sendLogin(server, getSampleEmail(memberKey), SAMPLE_PASSWORD),
    );
  }

  it('adds the sample threads only once', async () => {
    await seedDatabaseIfEmpty(server.settings, server.logger);
    const { items } = await fetchBody(
      await signIn('jun'),
      '/questions?limit=50',
    );
    assert.equal(items.length, SAMPLE_THREADS.length);
  });

  it('has a member who can buy a title', async () => {
    const mina = await signIn('mina');
    assertStatus(await mina.post('/titles/friendly-firefly/buy'), 200);
  });

  it('has a moderator', async () => {
    assert.equal(
      (await fetchBody(await signIn('priya'), '/me')).isModerator,
      true,
    );
  });

  it('fills both Weekly lists', async () => {
    const weekly = await fetchBody(await signIn('jun'), '/weekly');
    assert.equal(weekly.litTheMost.length, 5);
    assert.notEqual(weekly.reliableGuides.length, 0);
  });

  it('prints a valid sign-in code', async () => {
    const email = 'newcomer@example.org';
    await server.guest.post('/auth/magic/request', { email });
    const [code] = /\d{6}/.exec(getLastPrintedLine());
    assertStatus(
      await server.guest.post('/auth/magic/verify', { email, code }),
      200,
    );
  });

  for (const [origin, isAllowed] of [
    ['http://localhost:8081', true],
    ['http://127.0.0.1:8081', true],
    ['http://localhost:9000', false],
  ]) {
    it(`${isAllowed ? 'allows' : 'refuses'} the origin ${origin}`, async () => {
      const { headers } = await server.guest.sendRequest(
        'OPTIONS',
        '/me',
        undefined,
        { Origin: origin },
      );
      assert.equal(headers.has('Access-Control-Allow-Origin'), isAllowed);
    });
  }
});

describe('development start-up errors', () => {
  let droppingServer;

  before(async () => {
    droppingServer = await startTcpServer(socket => socket.destroy());
  });

  after(() => droppingServer.stop());

  it('says to start an unreachable PostgreSQL', async () => {
    await assert.rejects(
      prepareDatabase(
        `postgres://sam@127.0.0.1:${droppingServer.port}/lamplike_dev`,
      ),
      /unreachable.*Start it/,
    );
  });

  it('says to set DATABASE_URL for a refused role', async () => {
    const url = new URL(testDatabase.url);
    url.username = 'lamplike_missing_role';
    await assert.rejects(
      prepareDatabase(url.href),
      /refused role "lamplike_missing_role".*Set DATABASE_URL/,
    );
  });

  it('exits with one line for a port in use', async () => {
    await assert.rejects(
      runScript('dev/main.js', [], {
        DATABASE_URL: testDatabase.url,
        PORT: droppingServer.port,
        PREVIEW_PORT: 0,
      }),
      {
        code: 1,
        stderr: /^Port \d+ is unavailable.*set PORT to another port\.\n$/,
      },
    );
  });

  it('requires AI_MODEL once AI_BASE_URL is set', () => {
    assert.throws(
      () =>
        parseDevelopmentSettings({
          AI_BASE_URL: `http://127.0.0.1:${droppingServer.port}/v1`,
        }),
      /AI_MODEL: must be set/,
    );
  });
});

describe('the SMS stand-in', () => {
  it('prints the message', async () => {
    await createPrintingSmsSender().sendSms({
      to: '+12025550123',
      text: 'Hello',
    });
    assert.equal(getLastPrintedLine(), '[SMS to +12025550123] Hello');
  });
});

import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { replaceDatabaseName } from '../../dev/postgres.js';
import {
  createAccount,
  createMember,
  fetchBody,
} from '../../test/support/factories.js';
import { createModerator } from '../../test/support/moderation.js';
import { runScript } from '../../test/support/runScript.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

function runAdmin(...args) {
  return runScript('server/src/admin.js', args, {
    DATABASE_URL: server.settings.DATABASE_URL,
  });
}

it('adds a moderator, ignoring the case of the address', async () => {
  const member = await createMember(server);
  await runAdmin('moderator', 'add', member.email.toUpperCase());
  assert.equal((await fetchBody(member, '/me')).isModerator, true);
});

it('removes a moderator', async () => {
  const member = await createModerator(server);
  await runAdmin('moderator', 'remove', member.email);
  assert.equal((await fetchBody(member, '/me')).isModerator, false);
});

it('fails for an address without a member', async () => {
  const { email } = await createAccount(server);
  await assert.rejects(runAdmin('moderator', 'add', email), {
    code: 1,
    stderr: /^No member has the address/,
  });
});

it('prints why the database is unreachable', async () => {
  const command = runScript(
    'server/src/admin.js',
    ['moderator', 'add', 'sam@example.org'],
    {
      DATABASE_URL: replaceDatabaseName(
        server.settings.DATABASE_URL,
        'lamplike_missing',
      ),
    },
  );
  await assert.rejects(command, { code: 1, stderr: /lamplike_missing/ });
});

for (const [args, expectedUsage] of [
  [[], /moderator add\|remove EMAIL\n.*guide try/],
  [
    ['moderator', 'promote', 'sam@example.org'],
    /^Usage: npm run admin -- moderator/,
  ],
  [['guide'], /^Usage: npm run admin -- guide/],
]) {
  it(`prints the usage for the arguments ${JSON.stringify(args)}`, async () => {
    await assert.rejects(runAdmin(...args), { code: 1, stderr: expectedUsage });
  });
}

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startModelServer } from '../../../test/support/modelServer.js';
import { runScript } from '../../../test/support/runScript.js';
import { runGuideCommand } from './commands.js';

/** Runs the admin command with only AI_* settings. Rejects if it exits non-zero. */
async function runAgainstModel(args, handleCall) {
  const modelServer = await startModelServer(handleCall);
  try {
    return await runScript('server/src/admin.js', ['guide', ...args], {
      AI_BASE_URL: modelServer.baseUrl,
      AI_MODEL: 'test-model',
    });
  } finally {
    await modelServer.stop();
  }
}

describe('guide try', () => {
  it('prints the card for the given question', async () => {
    const { stdout } = await runAgainstModel(
      ['try', 'What is voltage?'],
      call => call.sendCard({ invitation: call.userText.split('\n').at(-1) }),
    );
    assert.match(
      stdout,
      /garden hose.*Pressure pushes.*voltage ↔ water pressure.*A cut hose.*What is voltage\?.*Usable: 130 words; every part/s,
    );
  });

  it('prints why a completion was rejected, and the completion', async () => {
    await assert.rejects(
      runAgainstModel(['try', 'What is voltage?'], call =>
        call.sendCompletion('A push.'),
      ),
      { code: 1, stderr: /too_short.*has 2 words.*Response: A push\./s },
    );
  });
});

describe('guide check', () => {
  it('counts usable, in-range and complete cards per language', async () => {
    const { stdout } = await runAgainstModel(['check'], call => {
      if (/\p{Script=Hangul}/u.test(call.userText)) {
        call.sendCompletion('단어 '.repeat(80));
      } else if (/\p{Script=Han}/u.test(call.userText)) {
        call.sendError(500);
      } else {
        call.sendCard();
      }
    });
    assert.deepEqual(stdout.trimEnd().split('\n').slice(-4), [
      'en: 7 of 7 usable, 7 within 120 to 250 words, 7 with every part',
      'ko: 7 of 7 usable, 0 within 120 to 250 words, 0 with every part',
      'zh: 0 of 7 usable, 0 within 120 to 250 words, 0 with every part',
      'Total: 14 of 21 usable, 7 within 120 to 250 words, 7 with every part',
    ]);
  });

  it("fails with the server's response if no card is usable", async () => {
    await assert.rejects(
      runAgainstModel(['check'], call => call.sendError(401)),
      { code: 1, stderr: /No card was usable.*http_401.*Scripted failure/s },
    );
  });
});

describe('guide usage', () => {
  for (const args of [[], ['try', ' '], ['check', 'extra']]) {
    it(`is shown for the arguments ${JSON.stringify(args)}`, async () => {
      await assert.rejects(runGuideCommand(args), { message: /^Usage: / });
    });
  }
});

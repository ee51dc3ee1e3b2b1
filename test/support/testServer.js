import { DAY_MS } from '@lamplike/rules';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { parseSettings } from '../../server/src/settings.js';
import { createHttpClient } from './httpClient.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';
import { TEST_ENVIRONMENT } from './testEnvironment.js';

const GUIDE_POLL_INTERVAL_MS = 20;

/**
 * Starts the real server in this process, on a database of its own. The AI
 * guide polls only if a `model` is handed in.
 */
export async function startTestServer({ environment, ...overrides } = {}) {
  const testDatabase = await createTestDatabase();
  const settings = parseSettings({
    ...TEST_ENVIRONMENT,
    // These two only satisfy validation: tests hand in their own services.
    SMTP_URL: 'smtp://mail.invalid',
    AI_BASE_URL: 'http://model.invalid/v1',
    DATABASE_URL: testDatabase.url,
    ...environment,
  });
  const server = await startServer({
    settings,
    clock: createTestClock(),
    logger: createLogger('error'),
    guidePollIntervalMs: overrides.model ? GUIDE_POLL_INTERVAL_MS : DAY_MS,
    ...overrides,
  });
  const url = `http://127.0.0.1:${server.port}`;

  async function stop() {
    await server.stop();
    await testDatabase.drop();
  }

  return { ...server.services, url, guest: createHttpClient(url), stop };
}

import sql from 'sql-template-tag';
import { setModeratorRole } from '../../../server/src/members/setModerator.js';
import { startServer } from '../../../server/src/server.js';
import { assertStatus } from '../../../test/support/assertions.js';
import { createHttpClient } from '../../../test/support/httpClient.js';
import { createStandInModel } from '../standInModel.js';
import { getSampleEmail, SAMPLE_MEMBERS, SAMPLE_PASSWORD } from './members.js';
import { SAMPLE_THREADS } from './threads/index.js';
import { buildTimeline, SAMPLE_AI_DELAY_MINUTES } from './timeline.js';
import { getTimeDaysAgo } from './times.js';

const SIGN_UP_TIME = getTimeDaysAgo(20, '09:00');

/**
 * Replays the sample community through a temporary server whose clock is set to
 * each action's time, so that counters, titles and lumens follow the real rules.
 */
export async function seedDatabaseIfEmpty(settings, logger) {
  // No AI reply is due at this time, so the stand-in leaves an existing database alone.
  let currentTime = new Date(0);
  const server = await startServer({
    settings: {
      ...settings,
      AI_DELAY_MINUTES: SAMPLE_AI_DELAY_MINUTES,
      HOST: '127.0.0.1',
      PORT: 0,
      RATE_LIMIT_SCALE: 1,
    },
    logger,
    clock: { now: () => currentTime },
    model: createStandInModel(),
    guidePollIntervalMs: 50,
  });
  const { database } = server.services;
  try {
    if (await database.queryRow(sql`SELECT id FROM accounts LIMIT 1`)) {
      return;
    }
    console.log('Adding the sample community…');
    currentTime = SIGN_UP_TIME;
    const clients = await signUpMembers(`http://127.0.0.1:${server.port}`);
    await setModeratorRole(database, getSampleEmail('priya'), true);
    for (const action of buildTimeline(SAMPLE_THREADS, clients)) {
      currentTime = action.time;
      await action.run();
    }
    assertStatus(await clients.mina.post('/titles/little-guide/equip'), 200);
  } finally {
    await server.stop();
  }
}

async function signUpMembers(baseUrl) {
  const clients = {};
  for (const [key, profile] of Object.entries(SAMPLE_MEMBERS)) {
    const response = await createHttpClient(baseUrl).post('/auth/signup', {
      email: getSampleEmail(key),
      password: SAMPLE_PASSWORD,
    });
    clients[key] = createHttpClient(baseUrl, assertStatus(response, 201).token);
    assertStatus(
      await clients[key].post('/me', { ...profile, timezone: 'UTC' }),
      201,
    );
  }
  return clients;
}

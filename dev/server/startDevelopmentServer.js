import { systemClock } from '../../server/src/clock.js';
import { createModelClient } from '../../server/src/guide/modelClient.js';
import { createLogger } from '../../server/src/logger.js';
import { startServer } from '../../server/src/server.js';
import { assertPortIsFree, prepareDatabase } from './preflight.js';
import { createPreviewCors } from './previewCors.js';
import { createPrintingMailer } from './printingMailer.js';
import { describeTestLogins } from './sampleCommunity/members.js';
import { seedDatabaseIfEmpty } from './sampleCommunity/seed.js';
import { createStandInModel } from './standInModel.js';

/** Starts the real server with stand-in services and prints how to use it. */
export async function startDevelopmentServer(settings) {
  await assertPortIsFree(settings.HOST, settings.PORT, 'PORT');
  await prepareDatabase(settings.DATABASE_URL);
  const logger = createLogger(settings.LOG_LEVEL);
  await seedDatabaseIfEmpty(settings, logger);
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    mailer: createPrintingMailer(),
    model: settings.AI_BASE_URL
      ? createModelClient(settings)
      : createStandInModel(),
    middleware: [createPreviewCors(settings.PREVIEW_PORT)],
  });
  const modelName = settings.AI_BASE_URL
    ? settings.AI_MODEL
    : 'a stand-in (set AI_BASE_URL and AI_MODEL for a real model)';
  console.log(`
${describeTestLogins()}

Sign-in codes are printed here instead of being mailed.
AI guide: ${modelName}
API:      http://${settings.HOST}:${server.port}`);
  return server;
}

import { systemClock } from './clock.js';
import { createModelClient } from './guide/modelClient.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { exitWithError, waitForShutdownSignal } from './processLifecycle.js';
import { startServer } from './server.js';
import { parseSettings } from './settings.js';

async function runServer() {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer({
    settings,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    model: createModelClient(settings),
  });
  logger.info({ signal: await shutdownSignal }, 'Stopping');
  await server.stop();
}

await runServer().catch(exitWithError);

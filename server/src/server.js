import { once } from 'node:events';
import { createApp } from './app.js';
import { createDatabase } from './database/database.js';
import { applyMigrations } from './database/migrate.js';
import { startGuideWorker } from './guide/worker.js';
import { closeHttpServer, createHttpServer } from './http/httpServer.js';
import { startSweeper } from './operations/sweeper.js';
import { createRateLimits } from './rateLimits.js';
import { EventBus } from './realtime/EventBus.js';
import { startSocketServer } from './realtime/socketServer.js';

/**
 * Migrates the database, then serves HTTP and WebSockets and runs the AI guide.
 * `middleware` runs before every route.
 */
export async function startServer({
  settings,
  clock,
  logger,
  mailer,
  model,
  middleware = [],
  guidePollIntervalMs,
}) {
  await applyMigrations(settings, logger);

  const eventBus = new EventBus(settings, logger);
  const database = createDatabase({
    settings,
    logger,
    publishEvent: event => eventBus.publishEvent(event),
  });
  const rateLimits = createRateLimits(database, settings.RATE_LIMIT_SCALE);
  const services = {
    settings,
    clock,
    logger,
    mailer,
    model,
    database,
    rateLimits,
  };

  const httpServer = createHttpServer(createApp(services, middleware));
  await eventBus.connect();
  try {
    await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    await eventBus.close();
    throw error;
  }
  const socketServer = startSocketServer(services, httpServer, eventBus);
  const guideWorker = startGuideWorker(services, guidePollIntervalMs);
  const sweeper = startSweeper(services);
  const { port } = httpServer.address();
  logger.info({ host: settings.HOST, port }, 'Listening');

  async function stop() {
    await guideWorker.stop();
    socketServer.close();
    await closeHttpServer(httpServer);
    await sweeper.stop();
    await eventBus.close();
    await database.close();
  }

  return { port, services, stop };
}

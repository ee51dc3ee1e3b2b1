import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { createDatabase } from './database/database.js';
import { applyMigrations } from './database/migrate.js';
import { createRateLimits } from './rateLimits.js';
import { EventBus } from './realtime/EventBus.js';
import { startSocketServer } from './realtime/socketServer.js';

/**
 * Migrates the database, then serves HTTP and WebSockets. `middleware` runs
 * before every route.
 */
export async function startServer({
  settings,
  clock,
  logger,
  mailer,
  model,
  middleware = [],
}) {
  await applyMigrations(settings.DATABASE_URL, logger);

  const eventBus = new EventBus(settings.DATABASE_URL, logger);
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

  const httpServer = createServer(createApp(services, middleware));
  await eventBus.connect();
  try {
    await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    await eventBus.close();
    throw error;
  }
  const socketServer = startSocketServer(services, httpServer, eventBus);

  async function stop() {
    socketServer.close();
    await once(httpServer.close(), 'close');
    await eventBus.close();
    await database.close();
  }

  return { port: httpServer.address().port, services, stop };
}

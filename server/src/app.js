import express from 'express';
import { rejectUnknownRoute, sendError } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouteHandler } from './http/routeHandler.js';
import { ROUTES } from './routes.js';

export function createApp(services, middleware) {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', services.settings.TRUST_PROXY);
  app.use(createRequestLogger(services.logger), ...middleware);
  app.use((request, response, next) => {
    // The app corrects the phone's clock with this header.
    response.setHeader('Date', services.clock.now().toUTCString());
    response.setHeader('X-Content-Type-Options', 'nosniff');
    next();
  });
  for (const route of ROUTES) {
    app[route.method](route.path, createRouteHandler(route, services));
  }
  app.use(rejectUnknownRoute, sendError);
  return app;
}

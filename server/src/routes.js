import { authRoutes } from './auth/routes.js';
import { lampRoutes } from './lamps/routes.js';
import { memberRoutes } from './members/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { questionRoutes } from './questions/routes.js';
import { replyRoutes } from './replies/routes.js';

export const ROUTES = [
  ...authRoutes,
  ...memberRoutes,
  ...questionRoutes,
  ...replyRoutes,
  ...lampRoutes,
  ...notificationRoutes,
];

import { authRoutes } from './auth/routes.js';
import { lampRoutes } from './lamps/routes.js';
import { legalRoutes } from './legal/routes.js';
import { memberRoutes } from './members/routes.js';
import { moderationRoutes } from './moderation/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { operationRoutes } from './operations/routes.js';
import { photoRoutes } from './photos/routes.js';
import { questionRoutes } from './questions/routes.js';
import { replyRoutes } from './replies/routes.js';
import { rewardRoutes } from './rewards/routes.js';
import { searchRoutes } from './search/routes.js';
import { weeklyRoutes } from './weekly/routes.js';

export const ROUTES = [
  // First, so that /questions/similar is not matched as /questions/:id.
  ...searchRoutes,
  ...questionRoutes,
  ...replyRoutes,
  ...lampRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...authRoutes,
  ...memberRoutes,
  ...rewardRoutes,
  ...weeklyRoutes,
  ...moderationRoutes,
  ...legalRoutes,
  ...operationRoutes,
];

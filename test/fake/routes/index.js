import { authRoutes } from './auth.js';
import { communityRoutes } from './community.js';
import { lampRoutes } from './lamps.js';
import { memberRoutes } from './members.js';
import { notificationRoutes } from './notifications.js';
import { photoRoutes } from './photos.js';
import { questionRoutes } from './questions.js';
import { replyRoutes } from './replies.js';

/** A route is `{ method, path, access?, query?, body?, status?, handle }`. */
export const FAKE_ROUTES = [
  ...authRoutes,
  ...memberRoutes,
  ...questionRoutes,
  ...replyRoutes,
  ...lampRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...communityRoutes,
];

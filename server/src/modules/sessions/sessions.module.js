import { sessionRoutes } from './sessions.routes.js';
import { pruneSessions, revokeAllSessions } from './sessions.service.js';

export default {
  routes: sessionRoutes,
  jobs: { pruneSessions },
  schedules: { pruneSessions: '20 20 * * *' },
  listeners: {
    'subscription.simSwapped': revokeAllSessions,
    'subscription.terminated': revokeAllSessions,
  },
};

import { revokeAllSessions } from './sessions.service.js';

export default {
  listeners: {
    'subscription.simSwapped': revokeAllSessions,
    'subscription.terminated': revokeAllSessions,
  },
};

import { deleteExpiredLimits } from './limits.repository.js';

export default {
  jobs: { pruneLimits: (context) => deleteExpiredLimits(context.db, context.clock.now()) },
  schedules: { pruneLimits: '10 20 * * *' },
};

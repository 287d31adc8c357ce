import { arcadeRoutes } from './arcade.routes.js';
import { eraseBestScores, pruneArcadePlays } from './arcade.service.js';

export default {
  routes: arcadeRoutes,
  jobs: { pruneArcadePlays },
  schedules: { pruneArcadePlays: '45 20 * * *' },
  listeners: {
    'user.deleting': (context, { actor }) => eraseBestScores(context, actor.subscriptionId),
    'subscription.terminated': (context, { subscription }) =>
      eraseBestScores(context, subscription.id),
  },
};

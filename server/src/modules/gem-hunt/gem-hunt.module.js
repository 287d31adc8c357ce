import { pruneGemAttempts } from './attempts.service.js';
import { drawGemHuntWinners, payGemHuntWinners } from './draws.service.js';
import { gemHuntRoutes } from './gem-hunt.routes.js';
import { revokeLevel, unlockNextLevel, withdrawFromCampaign } from './progress.service.js';

export default {
  routes: gemHuntRoutes,
  jobs: { drawGemHuntWinners, payGemHuntWinners, pruneGemAttempts },
  // The draw runs at 08:00 in Myanmar, because each winner gets an SMS.
  schedules: { drawGemHuntWinners: '30 1 * * *', pruneGemAttempts: '50 20 * * *' },
  listeners: {
    'pack.purchased': unlockNextLevel,
    'transaction.reversed': revokeLevel,
    'subscription.terminated': withdrawFromCampaign,
  },
};

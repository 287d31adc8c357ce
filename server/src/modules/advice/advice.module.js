import { adviceRoutes } from './advice.routes.js';
import { createPersonalOffers } from './personal-offers.service.js';

export default {
  routes: adviceRoutes,
  jobs: { createPersonalOffers },
  schedules: { createPersonalOffers: '30 18 * * *' },
};

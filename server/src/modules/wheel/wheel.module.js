import { wheelRoutes } from './wheel.routes.js';
import { pruneWheelSpins } from './wheel.service.js';

export default {
  routes: wheelRoutes,
  jobs: { pruneWheelSpins },
  schedules: { pruneWheelSpins: '40 20 * * *' },
};

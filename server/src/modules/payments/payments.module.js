import { paymentRoutes } from './payments.routes.js';
import { prunePaymentKeys } from './payments.service.js';

export default {
  routes: paymentRoutes,
  jobs: { prunePaymentKeys },
  schedules: { prunePaymentKeys: '20 20 * * *' },
};

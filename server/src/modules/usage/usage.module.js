import { RATES_MMK } from './rating.js';
import { pruneUsageDays, subtractReversedCharge } from './usage-days.service.js';
import { pruneUsageRecords } from './usage-records.service.js';
import { usageAmountsDto } from './usage.dto.js';
import { usageRoutes } from './usage.routes.js';

export default {
  routes: usageRoutes,
  jobs: { pruneUsageRecords, pruneUsageDays },
  schedules: { pruneUsageRecords: '45 20 * * *', pruneUsageDays: '50 20 * * *' },
  listeners: {
    'transaction.reversed': (context, { transaction }) =>
      subtractReversedCharge(context, transaction),
  },
  appConfigSections: { usageRatesMMK: { schema: usageAmountsDto, load: () => RATES_MMK } },
};

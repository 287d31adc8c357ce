import {
  CASH_OUT_VALIDITY_MINUTES,
  assertNoPendingCashOut,
  refundExpiredCashOuts,
} from './cash-outs.service.js';
import { cashConfigDto } from './cash.dto.js';
import { cashRoutes } from './cash.routes.js';
import { MAX_DEPOSIT_MMK } from './deposits.service.js';
import { assertNotPaidInCash } from './payouts.service.js';

const cashConfig = {
  maxDepositMMK: MAX_DEPOSIT_MMK,
  cashOutValidityMinutes: CASH_OUT_VALIDITY_MINUTES,
};

export default {
  routes: cashRoutes,
  jobs: { refundExpiredCashOuts },
  schedules: { refundExpiredCashOuts: '* * * * *' },
  listeners: {
    'transaction.reversed': (context, { transaction }) => assertNotPaidInCash(transaction),
    'user.deleting': (context, { actor }) => assertNoPendingCashOut(context, actor.subscriptionId),
  },
  appConfigSections: { cash: { schema: cashConfigDto, load: () => cashConfig } },
};

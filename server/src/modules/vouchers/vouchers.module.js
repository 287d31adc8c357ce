import { voucherRoutes } from './vouchers.routes.js';
import { restoreVoucher } from './vouchers.service.js';

export default {
  routes: voucherRoutes,
  listeners: {
    'transaction.reversed': (context, { transaction }) => restoreVoucher(context, transaction.id),
  },
};

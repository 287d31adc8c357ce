import { voucherRoutes } from './vouchers.routes.js';

export default { routes: voucherRoutes };

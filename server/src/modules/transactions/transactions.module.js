import { transactionRoutes } from './transactions.routes.js';

export default { routes: transactionRoutes };

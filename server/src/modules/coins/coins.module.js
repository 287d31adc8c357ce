import { coinRoutes } from './coins.routes.js';

export default { routes: coinRoutes };

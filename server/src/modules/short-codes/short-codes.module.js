import { shortCodeRoutes } from './short-codes.routes.js';

export default { routes: shortCodeRoutes };

import { supportRoutes } from './support.routes.js';

export default { routes: supportRoutes };

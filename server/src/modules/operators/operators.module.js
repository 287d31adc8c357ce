import { operatorRoutes } from './operators.routes.js';

export default { routes: operatorRoutes };

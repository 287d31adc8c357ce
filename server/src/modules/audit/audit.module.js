import { auditRoutes } from './audit.routes.js';

export default { routes: auditRoutes };

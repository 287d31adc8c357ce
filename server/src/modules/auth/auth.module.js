import { createAuthRoutes } from './auth.routes.js';

export default { routes: createAuthRoutes };

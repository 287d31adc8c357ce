import { familyRoutes } from './family.routes.js';

export default { routes: familyRoutes };

import { subscriptionRoutes } from './subscriptions.routes.js';

export default { routes: subscriptionRoutes };

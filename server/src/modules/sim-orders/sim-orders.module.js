import { cancelUnshippedOrders } from './order-progress.service.js';
import { MAX_STREET_LENGTH, simOrderConfigDto } from './sim-orders.dto.js';
import { simOrderRoutes } from './sim-orders.routes.js';
import { SIM_PRICE_MMK, eraseOrders } from './sim-orders.service.js';

export default {
  routes: simOrderRoutes,
  appConfigSections: {
    simOrders: {
      schema: simOrderConfigDto,
      load: () => ({ priceMMK: SIM_PRICE_MMK, maxStreetLength: MAX_STREET_LENGTH }),
    },
  },
  listeners: {
    'subscription.terminated': (context, { subscription }) =>
      cancelUnshippedOrders(context, subscription.id),
    'user.deleting': (context, { actor }) => eraseOrders(context, actor.subscriptionId),
  },
};

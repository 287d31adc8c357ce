import { HOLD_LIMITS, releaseAllHolds } from './holds.service.js';
import { removeFromInventory, saveNumbers } from './inventory.service.js';
import { holdLimitsDto, numberImportRow } from './numbers.dto.js';
import { numberRoutes } from './numbers.routes.js';

export default {
  routes: numberRoutes,
  appConfigSections: { numberHolds: { schema: holdLimitsDto, load: () => HOLD_LIMITS } },
  imports: { numbers: { rowSchema: numberImportRow, keyField: 'msisdn', saveRows: saveNumbers } },
  listeners: {
    'subscription.provisioned': (context, { subscription }) =>
      removeFromInventory(context, subscription.msisdn),
    'subscription.terminated': (context, { subscription }) =>
      releaseAllHolds(context, subscription.id),
    'user.deleting': (context, { actor }) => releaseAllHolds(context, actor.subscriptionId),
  },
};

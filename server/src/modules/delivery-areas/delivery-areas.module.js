import { deliveryAreaImportRow } from './delivery-areas.dto.js';
import { deliveryAreaRoutes } from './delivery-areas.routes.js';
import { saveDeliveryAreas } from './delivery-areas.service.js';

export default {
  routes: deliveryAreaRoutes,
  imports: {
    'delivery-areas': {
      rowSchema: deliveryAreaImportRow,
      keyField: 'code',
      saveRows: saveDeliveryAreas,
    },
  },
};

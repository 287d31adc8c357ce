import { storeImportRow } from './stores.dto.js';
import { storeRoutes } from './stores.routes.js';
import { saveStores } from './stores.service.js';

export default {
  routes: storeRoutes,
  imports: { stores: { rowSchema: storeImportRow, keyField: 'id', saveRows: saveStores } },
};

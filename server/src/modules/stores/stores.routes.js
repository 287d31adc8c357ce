import { listOf } from '../../shared/http/fields.js';
import { storeDto } from './stores.dto.js';
import { listStores } from './stores.service.js';

export const storeRoutes = [
  {
    method: 'get',
    path: '/stores',
    summary: 'List the stores, sorted by name in the Accept-Language language',
    access: 'subscriber',
    response: listOf(storeDto),
    handle: async (context, { language }) => ({ items: await listStores(context, language) }),
  },
];

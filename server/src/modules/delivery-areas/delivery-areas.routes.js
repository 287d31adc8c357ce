import { listOf } from '../../shared/http/fields.js';
import { regionDto } from './delivery-areas.dto.js';
import { listRegions } from './delivery-areas.service.js';

export const deliveryAreaRoutes = [
  {
    method: 'get',
    path: '/delivery-areas',
    summary: 'List the regions and townships that SIMs are delivered to, sorted by Accept-Language',
    access: 'subscriber',
    response: listOf(regionDto),
    handle: async (context, { language }) => ({ items: await listRegions(context, language) }),
  },
];

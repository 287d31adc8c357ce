import { idParams } from '../../shared/http/fields.js';
import { removeAltNumber } from './alt-numbers.service.js';

export const altNumberRoutes = [
  {
    method: 'delete',
    path: '/me/alt-numbers/{id}',
    summary: 'Remove an alternate number',
    access: 'subscriber',
    params: idParams,
    handle: (context, { actor, params }) => removeAltNumber(context, actor, params.id),
  },
];

import { idParams, listOf } from '../../shared/http/fields.js';
import { renewalDto } from './renewals.dto.js';
import { cancelRenewal, listRenewals } from './renewals.service.js';

export const renewalRoutes = [
  {
    method: 'get',
    path: '/renewals',
    summary: 'List the auto-renewals, and those that ended with a skip in the last 30 days',
    access: 'subscriber',
    response: listOf(renewalDto),
    handle: async (context, { actor }) => ({
      items: await listRenewals(context, actor.subscriptionId),
    }),
  },
  {
    method: 'delete',
    path: '/renewals/{id}',
    summary: 'Cancel an auto-renewal; the current pack stays',
    access: 'subscriber',
    params: idParams,
    handle: (context, { actor, params }) => cancelRenewal(context, actor.subscriptionId, params.id),
  },
];

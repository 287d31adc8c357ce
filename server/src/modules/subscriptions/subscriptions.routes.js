import { msisdnParams } from '../operators/operators.dto.js';
import { presentSubscription, provisionBody, subscriptionDto } from './subscriptions.dto.js';
import { provisionSubscription } from './subscriptions.service.js';

export const subscriptionRoutes = [
  {
    method: 'put',
    path: '/network/subscribers/{msisdn}',
    summary: 'Provision a subscription with an empty balance',
    access: 'network',
    params: msisdnParams,
    body: provisionBody,
    response: subscriptionDto,
    handle: async (context, { params, body }) =>
      presentSubscription(await provisionSubscription(context, { ...params, ...body })),
  },
];

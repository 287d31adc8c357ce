import { msisdnParams } from '../operators/operators.dto.js';
import { presentSubscription, provisionBody, subscriptionDto } from './subscriptions.dto.js';
import {
  provisionSubscription,
  recordSimSwap,
  terminateSubscription,
} from './subscriptions.service.js';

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
  {
    method: 'post',
    path: '/network/subscribers/{msisdn}/sim-swaps',
    summary: 'Report a SIM swap, which revokes the sessions of the number and the links to it',
    access: 'network',
    params: msisdnParams,
    handle: (context, { params }) => recordSimSwap(context, params.msisdn),
  },
  {
    method: 'delete',
    path: '/network/subscribers/{msisdn}',
    summary: 'Terminate a subscription; the next holder of the number starts empty',
    access: 'network',
    params: msisdnParams,
    handle: (context, { params }) => terminateSubscription(context, params.msisdn),
  },
];

import { listOf } from '../../shared/http/fields.js';
import { pageOf } from '../../shared/http/paging.js';
import { msisdnParams } from '../operators/operators.dto.js';
import { holdNumber, listHolds, releaseHold } from './holds.service.js';
import { searchNumbers } from './inventory.service.js';
import { freeNumberDto, numberHoldBody, numberHoldDto, numberSearchQuery } from './numbers.dto.js';

export const numberRoutes = [
  {
    method: 'get',
    path: '/numbers',
    summary: 'Search the free numbers by their ending, beginning or contained digits',
    access: 'subscriber',
    query: numberSearchQuery,
    response: pageOf(freeNumberDto),
    handle: (context, { query }) => searchNumbers(context, query),
  },
  {
    method: 'get',
    path: '/number-holds',
    summary: 'List the active holds',
    access: 'subscriber',
    response: listOf(numberHoldDto),
    handle: async (context, { actor }) => ({
      items: await listHolds(context, actor.subscriptionId),
    }),
  },
  {
    method: 'post',
    path: '/number-holds',
    summary: 'Hold a free number',
    access: 'subscriber',
    body: numberHoldBody,
    response: numberHoldDto,
    handle: (context, { actor, body }) => holdNumber(context, actor, body.msisdn),
  },
  {
    method: 'delete',
    path: '/number-holds/{msisdn}',
    summary: 'Release a hold',
    access: 'subscriber',
    params: msisdnParams,
    handle: (context, { actor, params }) =>
      releaseHold(context, { subscriptionId: actor.subscriptionId, msisdn: params.msisdn }),
  },
];

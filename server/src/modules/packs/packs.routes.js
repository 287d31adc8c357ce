import { idParams, listOf } from '../../shared/http/fields.js';
import { presentTransaction } from '../transactions/transactions.service.js';
import { listPacks } from './catalog.service.js';
import { quoteCustomPack } from './custom-packs.service.js';
import { getOffer } from './offers.service.js';
import {
  catalogQuery,
  customPackBody,
  offerDto,
  packDto,
  purchaseBody,
  purchaseDto,
  quoteDto,
} from './packs.dto.js';
import { purchasePack } from './purchase.service.js';

export const packRoutes = [
  {
    method: 'get',
    path: '/packs',
    summary: "List an operator's packs",
    access: 'subscriber',
    query: catalogQuery,
    response: listOf(packDto),
    handle: async (context, { query }) => ({ items: await listPacks(context, query.operator) }),
  },
  {
    method: 'post',
    path: '/packs/quote',
    summary: 'Price a custom pack',
    access: 'subscriber',
    body: customPackBody,
    response: quoteDto,
    handle: (context, { body }) => quoteCustomPack(body),
  },
  {
    method: 'post',
    path: '/packs/purchase',
    summary: 'Buy a pack at the price that the subscriber saw',
    access: 'subscriber',
    isPayment: true,
    body: purchaseBody,
    response: purchaseDto,
    handle: async (context, { actor, payment, body }) =>
      presentTransaction(context, actor, await purchasePack(context, actor, payment, body)),
  },
  {
    method: 'get',
    path: '/offers/{id}',
    summary: 'Get a personal offer that can still be bought',
    access: 'subscriber',
    params: idParams,
    response: offerDto,
    handle: (context, { actor, params }) => getOffer(context, actor.subscriptionId, params.id),
  },
];

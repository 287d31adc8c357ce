import { idParams } from '../../shared/http/fields.js';
import { buildPage, pageOf } from '../../shared/http/paging.js';
import { presentTransaction } from '../transactions/transactions.service.js';
import { cancelOwnOrder, setOrderStatus } from './order-progress.service.js';
import {
  orderStatusBody,
  orderTransactionDto,
  ownOrdersQuery,
  placeOrderBody,
  presentOrder,
  simOrderDto,
  staffOrdersQuery,
} from './sim-orders.dto.js';
import {
  getOwnOrder,
  listOrdersByStatus,
  listOwnOrders,
  placeOrder,
} from './sim-orders.service.js';

export const simOrderRoutes = [
  {
    method: 'post',
    path: '/sim-orders',
    summary: "Order a SIM, paid from the wallet or on delivery; the order has its transaction's id",
    access: 'subscriber',
    isPayment: true,
    body: placeOrderBody,
    response: orderTransactionDto,
    handle: async (context, { actor, payment, body }) =>
      presentTransaction(context, actor, await placeOrder(context, actor, payment, body)),
  },
  {
    method: 'get',
    path: '/sim-orders',
    summary: 'List the own SIM orders, newest first',
    access: 'subscriber',
    query: ownOrdersQuery,
    response: pageOf(simOrderDto),
    handle: async (context, { actor, query }) =>
      buildPage(await listOwnOrders(context, actor.subscriptionId, query.cursor), presentOrder),
  },
  {
    method: 'get',
    path: '/sim-orders/{id}',
    summary: 'Get a SIM order with its timeline',
    access: 'subscriber',
    params: idParams,
    response: simOrderDto,
    handle: async (context, { actor, params }) =>
      presentOrder(await getOwnOrder(context, actor.subscriptionId, params.id)),
  },
  {
    method: 'post',
    path: '/sim-orders/{id}/cancel',
    summary: 'Cancel an order before shipping, which refunds it and releases its number',
    access: 'subscriber',
    params: idParams,
    response: simOrderDto,
    handle: async (context, { actor, params }) =>
      presentOrder(await cancelOwnOrder(context, actor.subscriptionId, params.id)),
  },
  {
    method: 'get',
    path: '/admin/sim-orders',
    summary: 'List the SIM orders that have a status, newest first',
    access: 'admin',
    query: staffOrdersQuery,
    response: pageOf(simOrderDto),
    handle: async (context, { query }) =>
      buildPage(await listOrdersByStatus(context, query), presentOrder),
  },
  {
    method: 'put',
    path: '/admin/sim-orders/{id}/status',
    summary: 'Advance an order by one step, or cancel it before delivery',
    access: 'admin',
    params: idParams,
    body: orderStatusBody,
    response: simOrderDto,
    handle: async (context, { params, body }) =>
      presentOrder(await setOrderStatus(context, params.id, body.status)),
  },
];

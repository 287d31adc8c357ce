import { idParams } from '../../shared/http/fields.js';
import { pageOf } from '../../shared/http/paging.js';
import { getHistoryPage } from './history.service.js';
import { historyQuery, transactionDto } from './transactions.dto.js';
import { getReceipt } from './transactions.service.js';

export const transactionRoutes = [
  {
    method: 'get',
    path: '/transactions',
    summary: 'List the airtime history of the own or a linked number, newest first',
    access: 'subscriber',
    query: historyQuery,
    response: pageOf(transactionDto),
    handle: (context, { actor, query }) => getHistoryPage(context, actor, query),
  },
  {
    method: 'get',
    path: '/transactions/{id}',
    summary: 'Get a transaction; its id is the Idempotency-Key that created it',
    access: 'subscriber',
    params: idParams,
    response: transactionDto,
    handle: (context, { actor, params }) => getReceipt(context, actor, params.id),
  },
];

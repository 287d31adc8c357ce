import { idParams } from '../../shared/http/fields.js';
import { toReceipt, transactionDto } from '../transactions/transactions.dto.js';
import { settlementBody, stuckRechargesDto, stuckRechargesQuery } from './recharges.dto.js';
import { listStuckRecharges, settleStuckRecharge } from './recharges.service.js';

export const rechargeRoutes = [
  {
    method: 'get',
    path: '/admin/stuck-recharges',
    summary: 'List recharges that the gateway left unresolved for 24 hours',
    access: 'admin',
    query: stuckRechargesQuery,
    response: stuckRechargesDto,
    handle: (context, { query }) => listStuckRecharges(context, query.cursor),
  },
  {
    method: 'post',
    path: '/admin/stuck-recharges/{id}/settlement',
    summary: 'Settle a stuck recharge; the status "failed" refunds the wallet',
    access: 'admin',
    params: idParams,
    body: settlementBody,
    response: transactionDto,
    handle: async (context, { params, body }) =>
      toReceipt(await settleStuckRecharge(context, params.id, body.status), {}),
  },
];

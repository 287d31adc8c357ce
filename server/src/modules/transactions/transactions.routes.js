import { idParams } from '../../shared/http/fields.js';
import { transactionDto } from './transactions.dto.js';
import { getReceipt } from './transactions.service.js';

export const transactionRoutes = [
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

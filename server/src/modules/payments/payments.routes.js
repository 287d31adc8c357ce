import { z } from 'zod';
import { idParams } from '../../shared/http/fields.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { presentTransaction } from '../transactions/transactions.service.js';
import { voidPaymentKey } from './payments.service.js';

export const paymentRoutes = [
  {
    method: 'post',
    path: '/transactions/{id}/cancel',
    summary: 'Void an Idempotency-Key, or get the transaction that it already made',
    access: 'subscriber',
    params: idParams,
    response: z.object({ isCancelled: z.boolean(), transaction: transactionDto.optional() }),
    async handle(context, { actor, params }) {
      const transaction = await voidPaymentKey(context, params.id);
      if (!transaction) return { isCancelled: true };
      return {
        isCancelled: false,
        transaction: await presentTransaction(context, actor, transaction),
      };
    },
  },
];

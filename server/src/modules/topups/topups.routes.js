import { presentTransaction } from '../transactions/transactions.service.js';
import { topupBody, topupDto } from './topups.dto.js';
import { topUpByVoucher } from './topups.service.js';

export const topupRoutes = [
  {
    method: 'post',
    path: '/topups',
    summary: 'Top up a number',
    access: 'subscriber',
    isPayment: true,
    body: topupBody,
    response: topupDto,
    async handle(context, { actor, payment, body }) {
      const transaction = await topUpByVoucher(context, payment, { msisdn: actor.msisdn, ...body });
      return presentTransaction(context, actor, transaction);
    },
  },
];

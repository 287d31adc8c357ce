import { presentTransaction } from '../transactions/transactions.service.js';
import { topupBody, topupDto } from './topups.dto.js';
import { topUpByVoucher, topUpFromWallet } from './topups.service.js';

export const topupRoutes = [
  {
    method: 'post',
    path: '/topups',
    summary: "Top up a number; another operator's number takes the wallet and answers as pending",
    access: 'subscriber',
    isPayment: true,
    body: topupBody,
    response: topupDto,
    async handle(context, { actor, payment, body }) {
      const order = { msisdn: actor.msisdn, ...body };
      const transaction =
        order.paymentSource === 'wallet'
          ? await topUpFromWallet(context, actor, payment, order)
          : await topUpByVoucher(context, payment, order);
      return presentTransaction(context, actor, transaction);
    },
  },
];

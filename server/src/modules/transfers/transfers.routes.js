import { presentTransaction } from '../transactions/transactions.service.js';
import { listRecentRecipients, previewTransfer } from './recipients.service.js';
import {
  recipientsDto,
  transferBody,
  transferDto,
  transferPreviewBody,
  transferPreviewDto,
} from './transfers.dto.js';
import { sendMoney } from './transfers.service.js';

export const transferRoutes = [
  {
    method: 'get',
    path: '/wallet/recipients',
    summary: 'List recent recipients, the latest first',
    access: 'subscriber',
    response: recipientsDto,
    handle: async (context, { actor }) => ({
      items: await listRecentRecipients(context, actor.subscriptionId),
    }),
  },
  {
    method: 'post',
    path: '/wallet/transfer-previews',
    summary: "Get a recipient's masked name, and whether the transfer repeats a recent one",
    access: 'subscriber',
    body: transferPreviewBody,
    response: transferPreviewDto,
    handle: (context, { actor, body }) => previewTransfer(context, actor, body),
  },
  {
    method: 'post',
    path: '/wallet/transfers',
    summary: 'Send money to another wallet',
    access: 'subscriber',
    isPayment: true,
    body: transferBody,
    response: transferDto,
    handle: async (context, { actor, payment, body }) =>
      presentTransaction(context, actor, await sendMoney(context, actor, payment, body)),
  },
];

import { z } from 'zod';
import { buildPage, pageOf } from '../../shared/http/paging.js';
import { presentTransaction } from '../transactions/transactions.service.js';
import { getAccount } from './accounts.service.js';
import { listBillPayments, payBill } from './bills.service.js';
import {
  accountDto,
  accountNoInput,
  billPaymentBody,
  billPaymentDto,
  billPaymentsQuery,
  billTransactionDto,
  linkBody,
  linkCodeDto,
  presentAccount,
  presentBillPayment,
} from './broadband.dto.js';
import { findLinkedAccount, linkAccount, requestLinkCode, unlinkAccount } from './links.service.js';

export const broadbandRoutes = [
  {
    method: 'get',
    path: '/broadband',
    summary: 'Get the linked broadband account, if there is one',
    access: 'subscriber',
    response: z.object({ account: accountDto.optional() }),
    async handle(context, { actor }) {
      const account = await findLinkedAccount(context, actor.subscriptionId);
      return { account: account && presentAccount(account, context.clock.now()) };
    },
  },
  {
    method: 'post',
    path: '/broadband/link-codes',
    summary: "Send a one-time code to a broadband account's registered contact number",
    access: 'subscriber',
    body: accountNoInput,
    response: linkCodeDto,
    handle: (context, { actor, body, language }) =>
      requestLinkCode(context, actor, { ...body, language }),
  },
  {
    method: 'put',
    path: '/broadband/link',
    summary: 'Link a broadband account with its one-time code',
    access: 'subscriber',
    body: linkBody,
    response: accountDto,
    handle: async (context, { actor, body }) =>
      presentAccount(await linkAccount(context, actor, body), context.clock.now()),
  },
  {
    method: 'delete',
    path: '/broadband/link',
    summary: 'Unlink the broadband account; its service is unaffected',
    access: 'subscriber',
    handle: (context, { actor }) => unlinkAccount(context, actor.subscriptionId),
  },
  {
    method: 'post',
    path: '/broadband/payments',
    summary: 'Pay the linked broadband account from the wallet',
    access: 'subscriber',
    isPayment: true,
    body: billPaymentBody,
    response: billTransactionDto,
    handle: async (context, { actor, payment, body }) =>
      presentTransaction(context, actor, await payBill(context, actor, payment, body)),
  },
  {
    method: 'get',
    path: '/broadband/payments',
    summary: "List the linked broadband account's payments, newest first",
    access: 'subscriber',
    query: billPaymentsQuery,
    response: pageOf(billPaymentDto),
    async handle(context, { actor, query }) {
      const rows = await listBillPayments(context, actor.subscriptionId, query.cursor);
      return buildPage(rows, (row) => presentBillPayment(row, actor));
    },
  },
  {
    method: 'get',
    path: '/network/broadband-accounts/{accountNo}',
    summary: "Get a broadband account's status, to admit or block its line",
    access: 'network',
    params: accountNoInput,
    response: accountDto,
    handle: async (context, { params }) =>
      presentAccount(await getAccount(context, params.accountNo), context.clock.now()),
  },
];

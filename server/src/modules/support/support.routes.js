import { idParams, listOf } from '../../shared/http/fields.js';
import { msisdnParams } from '../operators/operators.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { getSubscriberRecord, listTransactionRecords } from './lookups.service.js';
import { reverseTransaction } from './reversals.service.js';
import {
  refQuery,
  reversalBody,
  subscriberRecordDto,
  toStaffReceipt,
  transactionRecordDto,
} from './support.dto.js';

export const supportRoutes = [
  {
    method: 'get',
    path: '/admin/subscribers/{msisdn}',
    summary: "Get a subscriber's balances, loan, wallet and recent transactions",
    access: 'admin',
    params: msisdnParams,
    response: subscriberRecordDto,
    handle: (context, { params }) => getSubscriberRecord(context, params.msisdn),
  },
  {
    method: 'get',
    path: '/admin/transactions',
    summary: 'Find a transaction and its ledger entries by the reference on a receipt',
    access: 'admin',
    query: refQuery,
    response: listOf(transactionRecordDto),
    handle: async (context, { query }) => ({
      items: await listTransactionRecords(context, query.ref),
    }),
  },
  {
    method: 'post',
    path: '/admin/transactions/{id}/reversal',
    summary: 'Reverse a payment with new ledger entries; a repeat returns the first reversal',
    access: 'admin',
    params: idParams,
    body: reversalBody,
    response: transactionDto,
    handle: async (context, { params }) =>
      toStaffReceipt(await reverseTransaction(context, params.id)),
  },
];

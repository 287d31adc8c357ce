import { idParams } from '../../shared/http/fields.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { presentTransaction } from '../transactions/transactions.service.js';
import {
  cancelCashOut,
  findCurrentCashOut,
  redeemCashOut,
  startCashOut,
} from './cash-outs.service.js';
import {
  cashOutBody,
  currentCashOutDto,
  depositBody,
  payoutBody,
  redemptionBody,
} from './cash.dto.js';
import { depositCash } from './deposits.service.js';
import { payOutWallet } from './payouts.service.js';

/** Completes a staff money call that runs `pay(context, payment, body)`. */
function defineStaffPayment({ pay, ...route }) {
  return {
    ...route,
    method: 'post',
    isPayment: true,
    response: transactionDto,
    handle: async (context, { actor, payment, body }) =>
      presentTransaction(context, actor, await pay(context, payment, body)),
  };
}

export const cashRoutes = [
  {
    method: 'post',
    path: '/wallet/cash-outs',
    summary: 'Reserve an amount behind a code; pending until it is redeemed or refunded',
    access: 'subscriber',
    isPayment: true,
    body: cashOutBody,
    response: transactionDto,
    handle: async (context, { actor, payment, body }) =>
      presentTransaction(context, actor, await startCashOut(context, actor, payment, body)),
  },
  {
    method: 'get',
    path: '/wallet/cash-outs/current',
    summary: 'Get the unused cash-out code, if there is one',
    access: 'subscriber',
    response: currentCashOutDto,
    handle: async (context, { actor }) => ({
      cashOut: await findCurrentCashOut(context, actor.subscriptionId),
    }),
  },
  {
    method: 'post',
    path: '/wallet/cash-outs/{id}/cancel',
    summary: 'Cancel an unused cash-out code and refund its amount',
    access: 'subscriber',
    params: idParams,
    response: transactionDto,
    handle: async (context, { actor, params }) =>
      presentTransaction(context, actor, await cancelCashOut(context, actor, params.id)),
  },
  defineStaffPayment({
    path: '/admin/wallet-deposits',
    summary: 'Credit a wallet with cash taken at the counter',
    access: 'agent',
    body: depositBody,
    pay: depositCash,
  }),
  defineStaffPayment({
    path: '/admin/cash-out-redemptions',
    summary: 'Redeem a cash-out code; amountMMK is the cash to hand over',
    access: 'agent',
    body: redemptionBody,
    pay: redeemCashOut,
  }),
  defineStaffPayment({
    path: '/admin/wallet-payouts',
    summary: "Pay out a terminated number's wallet against the NRC digits",
    access: 'admin',
    body: payoutBody,
    pay: payOutWallet,
  }),
];

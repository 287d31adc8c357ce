import { msisdnParams } from '../operators/operators.dto.js';
import { otpSentDto } from '../otp/otp.dto.js';
import { listWalletHistory } from './wallet-history.service.js';
import {
  changeWalletPin,
  correctNrcDigits,
  freezeWallet,
  resetWalletPin,
  sendPinResetCode,
  sendUnfreezeCode,
  unfreezeWallet,
} from './wallet-security.service.js';
import {
  nrcCorrectionBody,
  openWalletBody,
  pinChangeBody,
  pinResetBody,
  unfreezeBody,
  unfreezeCodeBody,
  walletDto,
  walletHistoryDto,
  walletHistoryQuery,
  walletHolderDto,
} from './wallet.dto.js';
import { getWalletByMsisdn, getWalletSummary, openWallet } from './wallet.service.js';

/** Completes a route that calls `changeWallet(context, actor, body)` and answers with the wallet. */
function defineWalletChange({ changeWallet, ...route }) {
  return {
    ...route,
    access: 'subscriber',
    response: walletDto,
    async handle(context, { actor, body }) {
      await changeWallet(context, actor, body);
      return getWalletSummary(context, actor.subscriptionId);
    },
  };
}

export const walletRoutes = [
  {
    method: 'get',
    path: '/wallet',
    summary: 'Get the own wallet; 404 until it is opened',
    access: 'subscriber',
    response: walletDto,
    handle: (context, { actor }) => getWalletSummary(context, actor.subscriptionId),
  },
  {
    method: 'get',
    path: '/wallet/history',
    summary: "List the wallet's entries with their running balance, newest first",
    access: 'subscriber',
    query: walletHistoryQuery,
    response: walletHistoryDto,
    handle: (context, { actor, query }) => listWalletHistory(context, actor.subscriptionId, query),
  },
  defineWalletChange({
    method: 'post',
    path: '/wallet',
    summary: 'Open a wallet',
    body: openWalletBody,
    changeWallet: openWallet,
  }),
  defineWalletChange({
    method: 'put',
    path: '/wallet/pin',
    summary: 'Change the wallet PIN',
    body: pinChangeBody,
    changeWallet: changeWalletPin,
  }),
  {
    method: 'post',
    path: '/wallet/pin-reset/code',
    summary: 'Send the one-time code for a PIN reset',
    access: 'subscriber',
    response: otpSentDto,
    handle: (context, { actor, language }) => sendPinResetCode(context, actor, language),
  },
  defineWalletChange({
    method: 'post',
    path: '/wallet/pin-reset',
    summary: 'Replace a forgotten PIN, which blocks debits for 24 hours',
    body: pinResetBody,
    changeWallet: resetWalletPin,
  }),
  defineWalletChange({
    method: 'post',
    path: '/wallet/freeze',
    summary: 'Stop every debit until the holder unfreezes the wallet',
    changeWallet: freezeWallet,
  }),
  {
    method: 'post',
    path: '/wallet/unfreeze/code',
    summary: 'Send the one-time code for unfreezing the wallet',
    access: 'subscriber',
    response: otpSentDto,
    body: unfreezeCodeBody,
    handle: (context, { actor, body, language }) =>
      sendUnfreezeCode(context, actor, { ...body, language }),
  },
  defineWalletChange({
    method: 'post',
    path: '/wallet/unfreeze',
    summary: 'Unfreeze the wallet',
    body: unfreezeBody,
    changeWallet: unfreezeWallet,
  }),
  {
    method: 'get',
    path: '/admin/wallets/{msisdn}',
    summary: "Get a wallet holder's name, to compare with the NRC shown at the counter",
    access: 'agent',
    params: msisdnParams,
    response: walletHolderDto,
    async handle(context, { params }) {
      const { msisdn, name } = await getWalletByMsisdn(context, params.msisdn);
      return { msisdn, name };
    },
  },
  {
    method: 'put',
    path: '/admin/wallets/{msisdn}/nrc',
    summary: "Correct a wallet's NRC digits; the holder gets an SMS",
    access: 'agent',
    params: msisdnParams,
    body: nrcCorrectionBody,
    handle: (context, { params, body }) => correctNrcDigits(context, params.msisdn, body.nrcDigits),
  },
];

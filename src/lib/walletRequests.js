import { previewTransfer } from './api/walletClient';

/** @typedef {import('./payments').PaymentRequest} PaymentRequest */

export const ON_NET_OPERATOR = 'Seinpan';

/**
 * A scratch card sets its own amount, so its order has no `amountMMK`.
 * @returns {PaymentRequest}
 */
export function buildTopUpRequest({ operator, ...order }, { t, formatMsisdn }) {
  return {
    path: '/topups',
    body: order,
    title: t('topup.transactionTitle'),
    amountMMK: order.amountMMK,
    rows: [
      { label: t('payment.to'), value: formatMsisdn(order.msisdn) },
      { label: t('payment.operator'), value: operator },
      { label: t('payment.paidWith'), value: t(`payment.sources.${order.paymentSource}`) },
    ],
  };
}

/**
 * Asks the server for the recipient's name and whether the transfer repeats a recent one.
 * @returns {Promise<PaymentRequest>}
 */
export async function loadTransferRequest({ toMsisdn, amountMMK, note }, { t, formatMsisdn }) {
  const { msisdn, maskedName, isDuplicate } = await previewTransfer({ toMsisdn, amountMMK });
  return {
    path: '/wallet/transfers',
    body: { toMsisdn: msisdn, amountMMK, note },
    requiresWalletPin: true,
    title: t('wallet.send.title'),
    amountMMK,
    rows: [
      { label: t('payment.to'), value: formatMsisdn(msisdn) },
      { label: t('wallet.receipt.name'), value: maskedName },
      note && { label: t('wallet.receipt.note'), value: note },
      { label: t('payment.paidWith'), value: t('payment.sources.wallet') },
    ].filter(Boolean),
    ...(isDuplicate && {
      warning: t('wallet.send.duplicate'),
      confirmLabel: t('wallet.send.again'),
    }),
  };
}

/** @returns {PaymentRequest} */
export function buildCashOutRequest(amountMMK, { t }) {
  return {
    path: '/wallet/cash-outs',
    body: { amountMMK },
    requiresWalletPin: true,
    title: t('wallet.receipt.cashOut'),
    amountMMK,
    rows: [{ label: t('payment.paidWith'), value: t('payment.sources.wallet') }],
    confirmLabel: t('wallet.cashOut.getCode'),
  };
}

import { buildInternalPayment, executePayment } from '../payments/payments.service.js';
import { debitWallet, refundWallet } from '../wallet/wallet-debit.service.js';

const SIM_SALES = { systemAccount: 'simSales' };

/** A transaction outlives the account, so it holds neither the address nor the contact number. */
function buildDraft({ id, orderNo, simType, reservedMsisdn, paymentSource, priceMMK }) {
  return {
    kind: 'simOrder',
    amountMMK: priceMMK,
    paymentSource,
    details: { simOrder: { id, orderNo, simType, reservedMsisdn } },
  };
}

/** Debits `wallet` and returns the order's draft. Cash goes to the courier, outside the ledger. */
export async function chargeOrder(context, order, wallet) {
  if (order.paymentSource === 'wallet') {
    await debitWallet(context, wallet, {
      transactionId: order.id,
      to: SIM_SALES,
      amountMMK: order.priceMMK,
    });
  }
  return buildDraft(order);
}

export async function refundOrder(context, order) {
  if (order.paymentSource !== 'wallet') return;

  const { subscriptionId, priceMMK } = order;
  const payment = buildInternalPayment(subscriptionId, `sim-order-refund:${order.id}`);
  await executePayment(context, payment, {
    async perform(context) {
      await refundWallet(context, {
        transactionId: payment.id,
        subscriptionId,
        from: SIM_SALES,
        amountMMK: priceMMK,
      });
      return { ...buildDraft(order), subtype: 'refund' };
    },
  });
}

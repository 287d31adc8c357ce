import { emitEvent } from '../../shared/modules.js';
import { grantBucket } from '../balances/buckets.service.js';
import { debitMainBalance } from '../balances/main-balance.service.js';
import { getManagedSubscription } from '../linked-accounts/access.service.js';
import { ON_NET_OPERATOR } from '../operators/operators.service.js';
import { assertExpectedPrice, executePayment } from '../payments/payments.service.js';
import { getPack } from './catalog.service.js';
import { buildCustomPack } from './custom-packs.service.js';

const PACK_SALES = { systemAccount: 'packSales' };

function resolvePack(context, { packId, customPack }) {
  return customPack ? buildCustomPack(customPack) : getPack(context, packId, ON_NET_OPERATOR);
}

/**
 * Grants a paid Seinpan pack and returns its draft. A `pack.purchased` listener may return
 * `{payerDetails}` for the receipt.
 */
async function deliverPack(context, { payment, subscription, pack }) {
  const transactionId = payment.id;
  const subscriptionId = subscription.id;
  const { expiresAt } = await grantBucket(context, { subscriptionId, transactionId }, pack);
  const results = await emitEvent(context, 'pack.purchased', {
    transactionId,
    payerSubscriptionId: payment.creatorId,
    subscription,
    pack,
  });
  return {
    kind: 'pack',
    amountMMK: pack.priceMMK,
    msisdn: subscription.msisdn,
    subscriptionId,
    details: { pack, packExpiresAt: expiresAt },
    payerDetails: Object.assign({}, ...results.map((result) => result?.payerDetails)),
  };
}

export function purchasePack(context, actor, payment, order) {
  return executePayment(context, payment, {
    async perform(context) {
      const subscription = await getManagedSubscription(context, actor, order.msisdn);
      const pack = await resolvePack(context, order);
      assertExpectedPrice(pack.priceMMK, order.expectedPriceMMK);

      const { fromBalanceMMK } = await debitMainBalance(context, {
        transactionId: payment.id,
        subscriptionId: subscription.id,
        to: PACK_SALES,
        amountMMK: pack.priceMMK,
      });
      return {
        ...(await deliverPack(context, { payment, subscription, pack })),
        paymentSource: 'main',
        mainChangeMMK: -pack.priceMMK,
        mainBalanceMMK: fromBalanceMMK,
      };
    },
  });
}

import { PURCHASE_PATH } from './api/packsClient';

/**
 * @typedef {object} PackOrder
 * @property {object} pack
 * @property {object} [offer]
 * @property {number} priceMMK
 * @property {'main' | 'wallet'} paymentSource
 * @property {boolean} [autoRenew]
 */

/** Returns the fields that name the pack in a purchase. A pack without an id is a custom one. */
function buildSelection({ pack, offer }) {
  if (offer) return { offerId: offer.id };
  if (pack.id) return { packId: pack.id };
  const { dataMB, voiceMin, validityDays } = pack;
  return { customPack: { dataMB, voiceMin, validityDays } };
}

/**
 * @param {PackOrder} order
 * @returns {import('./payments').PaymentRequest}
 */
export function buildPackRequest(order, { msisdn, operator, sourceBalanceMMK }, format) {
  const { t, localize, formatMsisdn, formatContents, formatDays } = format;
  const { pack, priceMMK, paymentSource, autoRenew } = order;
  const validity = autoRenew
    ? t('packs.renewsEvery', { count: pack.validityDays })
    : formatDays(pack.validityDays);
  return {
    path: PURCHASE_PATH,
    body: {
      msisdn,
      ...buildSelection(order),
      paymentSource,
      expectedPriceMMK: priceMMK,
      autoRenew,
    },
    title: pack.id ? localize(pack) : t('packs.customPack'),
    amountMMK: priceMMK,
    sourceBalanceMMK,
    rows: [
      { label: t('payment.to'), value: formatMsisdn(msisdn) },
      operator && { label: t('payment.operator'), value: operator },
      { label: t('packs.contents'), value: formatContents(pack) },
      { label: t('packs.validity'), value: validity },
      { label: t('payment.paidWith'), value: t(`payment.sources.${paymentSource}`) },
    ].filter(Boolean),
  };
}

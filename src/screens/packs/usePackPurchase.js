import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { usePayment } from '../../hooks/usePayment';
import { useWallet } from '../../hooks/useWallet';
import { PURCHASE_PATH } from '../../lib/api/packsClient';
import { buildSelection } from './packRules';

/**
 * @typedef {object} PackOrder
 * @property {object} pack
 * @property {object} [offer]
 * @property {number} priceMMK
 * @property {'main' | 'wallet'} paymentSource
 * @property {boolean} autoRenew
 */

/** @param {PackOrder} order */
function buildRequest(order, { msisdn, operator, sourceBalanceMMK }, format) {
  const { t, localize, formatMsisdn, formatContents, formatDays } = format;
  const { pack, priceMMK, paymentSource, autoRenew } = order;
  const validity = formatDays(pack.validityDays);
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
      {
        label: t('packs.validity'),
        value: autoRenew ? t('packs.renewsEvery', { validity }) : validity,
      },
      { label: t('payment.paidWith'), value: t(`payment.sources.${paymentSource}`) },
    ].filter(Boolean),
  };
}

/**
 * Buys packs for `msisdn`: `buyPack(pack, offer?)` opens the `<PackPurchaseSheet>` that the screen
 * renders. A number is own or linked unless `isWalletOnly` is set.
 */
export function usePackPurchase({ msisdn, operator, isWalletOnly = false }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { ownMsisdn } = useActiveNumber();
  const payment = usePayment();
  const [order, setOrder] = useState(null);
  const balanceBySource = {
    main: useHome(msisdn, { enabled: !isWalletOnly }).data?.balance.mainMMK,
    wallet: useWallet().data?.balanceMMK,
  };
  const sources = isWalletOnly ? ['wallet'] : ['main', 'wallet'];

  // The source picker can lead to another screen, which the sheet would cover.
  useEffect(() => navigation.addListener('blur', payment.close), [navigation, payment.close]);

  const canRenew = ({ offer, paymentSource }) =>
    msisdn === ownMsisdn && paymentSource === 'main' && !offer;

  function startPayment(draftOrder, id) {
    const nextOrder = { ...draftOrder, autoRenew: draftOrder.autoRenew && canRenew(draftOrder) };
    const sourceBalanceMMK = balanceBySource[nextOrder.paymentSource];
    setOrder(nextOrder);
    payment.start(buildRequest(nextOrder, { msisdn, operator, sourceBalanceMMK }, format), { id });
  }

  function buyPack(pack, offer) {
    const { priceMMK } = offer ?? pack;
    startPayment({ pack, offer, priceMMK, paymentSource: sources[0], autoRenew: false });
  }

  /** Keeps the open payment's key, and any new price that the server has named. */
  function changeOrder(changes) {
    const { id, request } = payment.draft;
    if (!payment.attempt.isPending)
      startPayment({ ...order, priceMMK: request.amountMMK, ...changes }, id);
  }

  return {
    msisdn,
    payment,
    order,
    sources,
    sourceBalanceMMK: balanceBySource[sources[0]],
    canRenew: order !== null && canRenew(order),
    buyPack,
    changeOrder,
  };
}

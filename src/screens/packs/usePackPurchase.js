import { useState } from 'react';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useHome } from '../../hooks/useHome';
import { usePayment } from '../../hooks/usePayment';
import { useWallet } from '../../hooks/useWallet';
import { useIsBalanceHidden } from '../../lib/balanceVisibility';
import { buildPackRequest } from '../../lib/packRequest';

/**
 * Buys packs for `msisdn`: `buyPack(pack, offer?)` opens the `<PackPurchaseSheet>` that the screen
 * renders. A number is own or linked unless `isWalletOnly` is set.
 */
export function usePackPurchase({ msisdn, operator, isWalletOnly = false }) {
  const format = useFormat();
  const { ownMsisdn } = useActiveNumber();
  const payment = usePayment();
  const [order, setOrder] = useState(null);
  // Home's offer cards use this hook, and Home stays one request until a purchase starts.
  const wallet = useWallet({ enabled: isWalletOnly || order !== null }).data;
  const isWalletHidden = useIsBalanceHidden();
  const balanceBySource = {
    main: useHome(msisdn, { enabled: !isWalletOnly }).data?.balance.mainMMK,
    wallet: isWalletHidden ? undefined : wallet?.balanceMMK,
  };
  const sources = isWalletOnly ? ['wallet'] : ['main', 'wallet'];

  const canRenew = ({ offer, paymentSource }) =>
    msisdn === ownMsisdn && paymentSource === 'main' && !offer;

  function startPayment(draftOrder, id) {
    const nextOrder = { ...draftOrder, autoRenew: draftOrder.autoRenew && canRenew(draftOrder) };
    const sourceBalanceMMK = balanceBySource[nextOrder.paymentSource];
    setOrder(nextOrder);
    payment.start(buildPackRequest(nextOrder, { msisdn, operator, sourceBalanceMMK }, format), {
      id,
    });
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

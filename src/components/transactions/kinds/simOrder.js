export function describeSimOrder({ simOrder, subtype, paymentSource }, { t, formatMsisdn }) {
  const isRefund = subtype === 'refund';
  const { id, orderNo, simType, reservedMsisdn } = simOrder;
  const placedKey = paymentSource === 'cash' ? 'simOrders.placedUnpaid' : 'simOrders.placed';
  return {
    icon: isRefund ? 'corner-up-left' : 'truck',
    tone: 'info',
    title: t(isRefund ? 'simOrders.refund' : 'simOrders.order'),
    subtitle: orderNo,
    successTitle: t(isRefund ? 'simOrders.refund' : placedKey),
    rows: [
      { label: t('simOrders.orderNo'), value: orderNo },
      { label: t('simOrders.simType'), value: t(`simOrders.types.${simType}`) },
      reservedMsisdn && { label: t('simOrders.number'), value: formatMsisdn(reservedMsisdn) },
    ],
    nextSteps: [
      { icon: 'truck', title: t('simOrders.view'), screen: 'SimOrder', params: { orderId: id } },
    ],
  };
}

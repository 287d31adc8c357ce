/** The confirmation and the order's screen list the delivery in the same words. */
export function buildDeliveryRows({ address, contactMsisdn, paymentSource }, format) {
  const { t, localize, formatMsisdn } = format;
  const addressText = t('simOrders.addressFormat', {
    street: address.street,
    township: localize(address, 'township'),
    region: localize(address, 'region'),
  });
  return [
    { label: t('simOrders.address'), value: addressText },
    { label: t('simOrders.contact'), value: formatMsisdn(contactMsisdn) },
    {
      label: t('payment.payment'),
      value: t(paymentSource === 'cash' ? 'simOrders.cashOnDelivery' : 'payment.sources.wallet'),
    },
  ];
}

export function formatOrderNumber({ reservedMsisdn }, { t, formatMsisdn }) {
  return reservedMsisdn ? formatMsisdn(reservedMsisdn) : t('simOrders.anyNumber');
}

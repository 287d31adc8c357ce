import { SIM_ORDERS_PATH } from '../../lib/api/simOrdersClient';
import { buildDeliveryRows, formatOrderNumber } from './orderTexts';

/** @returns {import('../../lib/payments').PaymentRequest} */
export function buildOrderRequest(form, { priceMMK, walletBalanceMMK }, format) {
  const { t } = format;
  const { simType, reservedMsisdn, contactMsisdn, paymentSource } = form;
  const { region, township, street } = form.address;
  const namedAddress = {
    street,
    township: township.name,
    townshipMy: township.nameMy,
    region: region.name,
    regionMy: region.nameMy,
  };
  return {
    path: SIM_ORDERS_PATH,
    body: {
      simType,
      reservedMsisdn: reservedMsisdn ?? undefined,
      address: { region: region.code, township: township.code, street },
      contactMsisdn,
      paymentSource,
      expectedPriceMMK: priceMMK,
    },
    title: t(`simOrders.types.${simType}`),
    amountMMK: priceMMK,
    rows: [
      { label: t('simOrders.number'), value: formatOrderNumber(form, format) },
      ...buildDeliveryRows({ ...form, address: namedAddress }, format),
    ],
    sourceBalanceMMK: paymentSource === 'wallet' ? walletBalanceMMK : undefined,
    confirmLabel: t('simOrders.place'),
  };
}

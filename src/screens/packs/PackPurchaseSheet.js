import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { PaymentSourcePicker } from '../../components/payments/PaymentSourcePicker';
import { ListGroup, SwitchRow } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';

/** The confirmation of a usePackPurchase, with its choice of source and of auto-renewal. */
export function PackPurchaseSheet({ purchase }) {
  const { t } = useFormat();
  const { msisdn, payment, order, sources, canRenew, changeOrder } = purchase;
  if (!order) return null;
  return (
    <PaymentSheet payment={payment}>
      {sources.length > 1 && (
        <PaymentSourcePicker
          sources={sources}
          msisdn={msisdn}
          value={order.paymentSource}
          onChange={(paymentSource) => changeOrder({ paymentSource })}
          onLeave={payment.close}
        />
      )}
      {canRenew && (
        <ListGroup>
          <SwitchRow
            title={t('packs.autoRenew')}
            subtitle={t('packs.autoRenewHint')}
            value={order.autoRenew}
            onChange={(autoRenew) => changeOrder({ autoRenew })}
          />
        </ListGroup>
      )}
    </PaymentSheet>
  );
}

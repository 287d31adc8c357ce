import { Card, ListRow } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTrackedTransaction } from '../../hooks/useTrackedTransaction';
import { usePaymentsStore } from '../../lib/stores/paymentsStore';
import { STATUS_APPEARANCES } from '../payments/statusAppearances';

function PaymentCard({ payment: { id, request } }) {
  const { t, formatMoney } = useFormat();
  const { openScreen } = useOpenScreen();
  const { status } = useTrackedTransaction(id);
  if (!status) return null;

  const { icon, tone } = STATUS_APPEARANCES[status];
  const subtitle = [request.title, request.amountMMK && formatMoney(request.amountMMK)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card tone={tone} style={{ paddingVertical: 0 }}>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`payment.titles.${status}`)}
        subtitle={subtitle}
        onPress={() => openScreen('Receipt', { transactionId: id })}
      />
    </Card>
  );
}

/** Keeps each payment in view until the user has seen its outcome. */
export function UnresolvedPayments() {
  const payments = usePaymentsStore((state) => state.payments);
  return Object.values(payments).map((payment) => (
    <PaymentCard key={payment.id} payment={payment} />
  ));
}

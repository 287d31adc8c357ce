import { Card, ListRow } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** Home's reminder of a debt, so that the next top-up's deduction is no surprise. */
export function LoanCard({ home: { loanOwedMMK } }) {
  const { t, formatMoney } = useFormat();
  const { openScreen } = useOpenScreen();
  if (!loanOwedMMK) return null;
  return (
    <Card tone="info" style={{ paddingVertical: 0 }}>
      <ListRow
        icon="life-buoy"
        tone="info"
        title={t('credit.cardTitle', { amount: formatMoney(loanOwedMMK) })}
        subtitle={t('credit.cardMessage')}
        onPress={() => openScreen('EmergencyCredit')}
      />
    </Card>
  );
}

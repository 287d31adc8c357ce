import { Badge, ListGroup, ListRow, Section } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export function RepaidLoans({ loans }) {
  const { t, formatMoney, formatDate } = useFormat();
  const { openScreen } = useOpenScreen();
  const repaidLoans = loans.filter((loan) => loan.status === 'repaid');
  if (repaidLoans.length === 0) return null;
  return (
    <Section title={t('credit.pastLoans')}>
      <ListGroup>
        {repaidLoans.map(({ id, amountMMK, repaidAt }) => (
          <ListRow
            key={id}
            title={formatMoney(amountMMK)}
            subtitle={formatDate(repaidAt)}
            trailing={<Badge tone="success" icon="check" label={t('credit.repaid')} />}
            onPress={() => openScreen('Receipt', { transactionId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

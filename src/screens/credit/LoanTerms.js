import { Card, Icon, Row, Section, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';

const ICON_BY_TERM = { fee: 'percent', repayment: 'zap', remainder: 'clock', oneAtATime: 'repeat' };

export function LoanTerms({ terms }) {
  const { t } = useFormat();
  return (
    <Section title={t('credit.termsTitle')}>
      <Card>
        {Object.entries(ICON_BY_TERM).map(([term, icon]) => (
          <Row key={term} gap="md">
            <Icon name={icon} size={16} tone="secondary" />
            <Text variant="secondary">
              {t(`credit.terms.${term}`, { percent: terms.feePercent })}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

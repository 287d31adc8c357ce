import { StyleSheet } from 'react-native';
import { Flower } from '../../components/Flower';
import { Amount, Badge, Card, Column, ProgressBar, Row, Text } from '../../components/ui';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormat } from '../../hooks/useFormat';
import { getFillColor, radius, spacing } from '../../theme';
import { TONE_BY_BILLING_STATE, describeBillingState, getBillingState } from './billingState';

export function PlanCard({ account }) {
  const { t, localize } = useFormat();
  const billing = getBillingState(account, useCurrentMinute());
  const tone = TONE_BY_BILLING_STATE[billing.state];
  return (
    <Card style={styles.card}>
      <Flower size={170} color={getFillColor('violet')} opacity={0.14} style={styles.watermark} />
      <Column>
        <Row justify="space-between">
          <Text variant="rowTitle">{localize(account, 'plan')}</Text>
          <Badge tone={tone} label={t(`broadband.states.${billing.state}`)} />
        </Row>
        <Amount value={account.speedMbps} unit={t('broadband.speedUnit')} />
      </Column>
      <ProgressBar fraction={billing.daysLeft / account.periodDays} tone={tone} />
      <Text variant="strong" tone={billing.state === 'active' ? 'secondary' : tone}>
        {describeBillingState(billing, t)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderRadius: radius.hero, overflow: 'hidden' },
  watermark: { position: 'absolute', right: -30, bottom: -50 },
});

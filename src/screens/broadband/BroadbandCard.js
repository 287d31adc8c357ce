import { Card, ListRow, Section } from '../../components/ui';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { spacing } from '../../theme';
import { TONE_BY_BILLING_STATE, describeBillingState, getBillingState } from './billingState';

/** Home's summary of the linked account, if there is one. */
export function BroadbandCard({ home: { broadband } }) {
  const { t, localize } = useFormat();
  const { openScreen } = useOpenScreen();
  const now = useCurrentMinute();
  if (!broadband) return null;

  const billing = getBillingState(broadband, now);
  const alertTone = billing.state === 'active' ? undefined : TONE_BY_BILLING_STATE[billing.state];
  return (
    <Section title={t('broadband.title')}>
      <Card tone={alertTone} style={{ paddingVertical: 0, paddingHorizontal: spacing.md + 2 }}>
        <ListRow
          icon={billing.state === 'suspended' ? 'wifi-off' : 'wifi'}
          tone={alertTone ?? 'violet'}
          title={localize(broadband, 'plan')}
          subtitle={describeBillingState(billing, t)}
          onPress={() => openScreen('Broadband')}
        />
      </Card>
    </Section>
  );
}

import { Badge, Card, ListRow } from '../../components/ui';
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
  const tone = TONE_BY_BILLING_STATE[billing.state];
  const isSuspended = billing.state === 'suspended';
  return (
    <Card
      tone={isSuspended ? tone : undefined}
      style={{ paddingVertical: 0, paddingHorizontal: spacing.md + 2 }}
    >
      <ListRow
        icon={isSuspended ? 'wifi-off' : 'wifi'}
        tone={isSuspended ? tone : 'violet'}
        title={localize(broadband, 'plan')}
        subtitle={describeBillingState(billing, t)}
        trailing={
          isSuspended ? undefined : (
            <Badge tone={tone} label={t(`broadband.states.${billing.state}`)} />
          )
        }
        onPress={() => openScreen('Broadband')}
      />
    </Card>
  );
}
